// The adapter for the system's document picker.

import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { pathToFileURL } from 'node:url'

import { nativeError } from './support/native-files.js'
import { mockNativeModules } from './support/native-modules.js'

const native = mockNativeModules()
const { fileSystem } = require('#device/file-system.js')
const { picker } = require('#device/picker.js')
const { cacheDir, documentsDir } = fileSystem

// The library writes each copy into a new folder, and names it only when the copy succeeds.
function willPick ({ size, written, succeeds }) {
  native.RNDocumentPicker.pick.mockResolvedValue([{ uri: 'picked:1', name: 'عقد.pdf', size }])
  native.RNDocumentPicker.keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    const path = `${mkdtempSync(`${cacheDir}/`)}/${fileName}`
    writeFileSync(path, written)

    return [succeeds ? { status: 'success', localUri: pathToFileURL(path).href } : { status: 'error' }]
  })
}

const pickDocuments = () => picker.pickDocuments({ intoDir: documentsDir })
const saveFile = () => picker.saveFile({ path: '/عقد.pdf', name: 'عقد.pdf', mime: 'application/pdf' })

test('a cancelled picker gives no files', async () => {
  native.RNDocumentPicker.pick.mockRejectedValue(nativeError('OPERATION_CANCELED'))

  expect(await pickDocuments()).toEqual([])
})

test("a picked file ends in our folder, and the library's folder is removed", async () => {
  willPick({ size: 8, written: 'contract', succeeds: true })

  const [picked] = await pickDocuments()

  expect(readFileSync(picked.path, 'utf8')).toBe('contract')
  expect(readdirSync(cacheDir)).toEqual([])
})

test('a copy that fails halfway leaves nothing on the phone', async () => {
  willPick({ size: 8, written: 'cont', succeeds: false })

  const [picked] = await pickDocuments()

  expect(picked.path).toBeNull()
  expect(readdirSync(cacheDir)).toEqual([])
})

test('an empty file is picked, though the library refuses to copy it', async () => {
  willPick({ size: 0, written: '', succeeds: false })

  const [picked] = await pickDocuments()

  expect(await fileSystem.stat(picked.path)).toMatchObject({ sizeBytes: 0 })
})

test('a cancelled save gives false', async () => {
  native.RNDocumentPicker.writeDocuments.mockRejectedValue(nativeError('OPERATION_CANCELED'))

  expect(await saveFile()).toBe(false)
})

test("a failure inside the library's answer fails the save", async () => {
  native.RNDocumentPicker.writeDocuments.mockResolvedValue([{ error: 'No output stream' }])

  await expect(saveFile()).rejects.toThrow('No output stream')
})
