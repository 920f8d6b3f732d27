// Reads the files of android/ and ios/.

import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom'

export const ANDROID = 'android/app/src/main'
export const KOTLIN = `${ANDROID}/java/app/khizana`

export const read = (path) => readFileSync(path, 'utf8')
export const missing = (paths) => paths.filter((path) => !existsSync(path))

export function readXml (path) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(read(path), 'text/xml')
}

export function filesIn (folder, ending) {
  const names = readdirSync(folder, { recursive: true }).filter((name) => ending.test(name))

  return names.map((name) => join(folder, name))
}
