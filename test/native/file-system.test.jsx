// The file system's adapter.

import { readFileSync, writeFileSync } from 'node:fs'

import { mockNativeModules } from './support/native-modules.js'

const native = mockNativeModules()
const { fileSystem } = require('#device/file-system.js')

const from = `${fileSystem.documentsDir}/from`
const to = `${fileSystem.documentsDir}/to`

beforeEach(() => {
  writeFileSync(from, 'new')
  writeFileSync(to, 'old')
})

test('a missing file measures as null', async () => {
  expect(await fileSystem.stat(`${fileSystem.cacheDir}/missing`)).toBeNull()
})

test('a move replaces the file in its way', async () => {
  await fileSystem.move({ from, to })

  expect(readFileSync(to, 'utf8')).toBe('new')
})

test('appending adds one file to the end of another', async () => {
  await fileSystem.append({ from, to })

  expect(readFileSync(to, 'utf8')).toBe('oldnew')
})

test('an append that the library lets come out short fails with no_space', async () => {
  native.ReactNativeBlobUtil.writeFile.mockResolvedValueOnce(3)

  await expect(fileSystem.append({ from, to })).rejects.toMatchObject({ code: 'no_space' })
})
