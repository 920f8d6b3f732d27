// Files on the phone. Measuring, hashing and slicing go through blob-util, which reads Android's
// content:// addresses and counts offsets in 64 bits. react-native-fs does neither.

import * as fs from '@dr.pogodin/react-native-fs'
import BlobUtil from 'react-native-blob-util'

import { noSpaceError, rethrowNamingFullDisk } from './device-errors.js'
import { uriOf } from './file-uri.js'

async function stat (path) {
  try {
    const { size, lastModified } = await BlobUtil.fs.stat(path)

    return { sizeBytes: size, modifiedAt: lastModified }
  } catch (error) {
    // The library gives no code, only this wording.
    if (error.message.includes('does not exist')) return null

    throw error
  }
}

async function remove (path) {
  try {
    await fs.unlink(path)
  } catch (error) {
    if (await fs.exists(path)) throw error
  }
}

async function list (folder) {
  if (!await fs.exists(folder)) return []

  return (await fs.readDir(folder)).map((entry) => ({
    name: entry.name,
    // iOS would answer with another spelling of the folder, under /private.
    path: `${folder}/${entry.name}`,
    sizeBytes: entry.size,
    modifiedAt: entry.mtime?.getTime() ?? 0
  }))
}

// iOS refuses to copy or move onto a file that exists.
async function replace (path, write) {
  await remove(path)
  await write().catch(rethrowNamingFullDisk)
}

async function sizeOf (path) {
  return (await stat(path))?.sizeBytes ?? 0
}

/** Adds one file's bytes to the end of another, which it makes if need be. */
async function append ({ from, to }) {
  const joinedBytes = await sizeOf(to) + await sizeOf(from)
  await BlobUtil.fs.appendFile(to, from, 'uri').catch(rethrowNamingFullDisk)

  // On iOS the library ignores a failed write.
  if (await sizeOf(to) < joinedBytes) throw noSpaceError()
}

export const fileSystem = {
  documentsDir: fs.DocumentDirectoryPath,
  cacheDir: fs.CachesDirectoryPath,
  uriOf,
  stat,
  remove,
  list,
  append,
  hash: (path) => BlobUtil.fs.hash(path, 'sha256'),
  // It resolves even when it wrote less than was asked.
  slice: ({ from, to, start, end }) => replace(to, () => BlobUtil.fs.slice(from, to, start, end)),
  copy: ({ from, to }) => replace(to, () => fs.copyFile(from, to)),
  move: ({ from, to }) => replace(to, () => fs.moveFile(from, to)),
  makeDir: (path) => fs.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,
  readBase64: ({ path, start, length }) => fs.read(path, length, start, 'base64'),
  writeBase64: ({ path, base64 }) => fs.writeFile(path, base64, 'base64').catch(rethrowNamingFullDisk)
}
