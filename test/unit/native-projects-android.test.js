// What can be checked of android/ with no SDK: it parses, and names only what exists.

import { basename, dirname } from 'node:path'
import { test } from 'node:test'

import { expect } from 'expect'

import { ANDROID, filesIn, KOTLIN, missing, read, readXml } from '#test/native/support/project-files.js'

function resourcesDefinedBy (path) {
  const [kind] = basename(dirname(path)).split('-')
  if (kind !== 'values') return [`@${kind}/${basename(path, '.xml')}`]

  const entries = [...readXml(path).documentElement.childNodes].filter((node) => node.tagName)

  return entries.map((entry) => `@${entry.tagName}/${entry.getAttribute('name')}`)
}

test('every XML file parses', () => {
  for (const path of filesIn(ANDROID, /\.xml$/)) expect(() => readXml(path)).not.toThrow()
})

test('every Android resource that is named is defined', () => {
  const defined = filesIn(`${ANDROID}/res`, /\.xml$/).flatMap(resourcesDefinedBy)
  const named = filesIn(ANDROID, /\.xml$/).flatMap((path) => read(path).match(/@[a-z]+\/\w+/g) ?? [])

  expect(defined).toEqual(expect.arrayContaining([...named, '@drawable/ic_notification']))
})

test('the classes that the manifest names exist', () => {
  const manifest = readXml(`${ANDROID}/AndroidManifest.xml`)
  const classOf = (tag) => manifest.getElementsByTagName(tag)[0].getAttribute('android:name').slice(1)

  const sources = ['application', 'activity'].map((tag) => `${KOTLIN}/${classOf(tag)}.kt`)

  expect(missing(sources)).toEqual([])
})

test('the manifest declares every permission that the gallery asks for', () => {
  const asked = read('src/device/android-gallery.js').match(/\b(READ|WRITE|ACCESS)_\w+/g)
  const declared = [...readXml(`${ANDROID}/AndroidManifest.xml`).getElementsByTagName('uses-permission')]
    .map((permission) => permission.getAttribute('android:name').replace('android.permission.', ''))

  expect(declared).toEqual(expect.arrayContaining(asked))
})

test("Android's GIF support has the version of React Native's Fresco", () => {
  const [, version] = read('node_modules/react-native/gradle/libs.versions.toml').match(/^fresco = "(.+)"/m)

  expect(read('android/app/build.gradle')).toContain(`animated-gif:${version}`)
})
