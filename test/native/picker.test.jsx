// The adapter for the system's document picker.

import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { pathToFileURL } from 'node:url'

import { nativeError } from './support/native-files.js'
import { mockNativeModules } from './support/native-modules.js'

const native = mockNativeModules()
const { fileSystem } = require('#device/file-system.js')
const { picker } = require('#device/picker.js')
const { cacheDir, documentsDir } = fileSystem

test('a cancelled picker gives no files', async () => {
  native.RNDocumentPicker.pick.mockRejectedValue(nativeError('OPERATION_CANCELED'))

  expect(await picker.pickDocuments({ intoDir: documentsDir })).toEqual([])
})

test("a picked file ends in our folder, and the library's folder is removed", async () => {
  native.RNDocumentPicker.pick.mockResolvedValue([{ uri: 'picked:1', name: 'عقد.pdf', size: 8 }])
  native.RNDocumentPicker.keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    mkdirSync(`${cacheDir}/random`)
    writeFileSync(`${cacheDir}/random/${fileName}`, 'contract')

    return [{ status: 'success', localUri: pathToFileURL(`${cacheDir}/random/${fileName}`).href }]
  })

  const [picked] = await picker.pickDocuments({ intoDir: documentsDir })

  expect(readFileSync(picked.path, 'utf8')).toBe('contract')
  expect(readdirSync(cacheDir)).toEqual([])
})

test('an empty file is picked, though the library refuses to copy it', async () => {
  native.RNDocumentPicker.pick.mockResolvedValue([{ uri: 'picked:1', name: 'فارغ.txt', size: 0 }])
  native.RNDocumentPicker.keepLocalCopy.mockResolvedValue([{ status: 'error' }])

  const [picked] = await picker.pickDocuments({ intoDir: documentsDir })

  expect(await fileSystem.stat(picked.path)).toMatchObject({ sizeBytes: 0 })
})
