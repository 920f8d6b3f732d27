// The store on disk: one file an object. open-store.js describes the calls.

import { access, mkdir, open, opendir, rename, rm } from 'node:fs/promises'
import path from 'node:path'

import { SettingError } from '#server/settings.js'
import { DamagedObject, StoreUnavailable } from './errors.js'
import { SHARDS, objectPath, shardPath } from './object-names.js'
import { syncFolder, writeSynced } from './synced-files.js'

const READ_BYTES = 256 * 1024
const LIST_BATCH = 1000
const PRIVATE_FOLDER = 0o700

export async function openDiskStore ({ dataDir }) {
  await makeShards(dataDir)

  // The name appears only after the bytes are on the disk, and the caller hears of it only after
  // the name is. A power cut at any point leaves at worst a file with no row, which is swept.
  async function put ({ name, sizeBytes, source }) {
    const target = path.join(dataDir, objectPath(name))
    const temporary = `${target}.tmp`

    try {
      await writeSynced({ path: temporary, sizeBytes, source })
      await rename(temporary, target)
      await syncFolder(path.dirname(target))
    } catch (error) {
      await remove(`${name}.tmp`)
      throw asStoreError(error)
    }
  }

  async function * read ({ name, start, end }) {
    const file = await openObject(name)

    try {
      for (let position = start; position <= end;) {
        const buffer = Buffer.allocUnsafe(Math.min(READ_BYTES, end + 1 - position))
        const { bytesRead } = await file.read({ buffer, position })
        if (bytesRead === 0) return

        yield buffer.subarray(0, bytesRead)
        position += bytesRead
      }
    } catch (error) {
      // A bad sector.
      if (error.code === 'EIO') throw new DamagedObject(`Object ${name} cannot be read`, { cause: error })
      throw asStoreError(error)
    } finally {
      await file.close()
    }
  }

  async function openObject (name) {
    const target = path.join(dataDir, objectPath(name))

    const file = await openIfThere(target)
    if (file) return file

    // With its shard gone too, the disk has been unmounted and the object may be fine.
    await access(path.dirname(target)).catch(throwStoreError)

    // The disk may have come back only just now.
    const fileNow = await openIfThere(target)
    if (fileNow) return fileNow

    throw new DamagedObject(`Object ${name} is missing`)
  }

  async function remove (name) {
    await rm(path.join(dataDir, objectPath(name)), { force: true }).catch(throwStoreError)
  }

  async function * list (shard) {
    const names = []

    try {
      for await (const entry of await opendir(path.join(dataDir, shardPath(shard)))) {
        if (entry.isFile()) names.push(entry.name)
        if (names.length === LIST_BATCH) yield names.splice(0)
      }
    } catch (error) {
      throw asStoreError(error)
    }

    if (names.length > 0) yield names
  }

  return { put, read, remove, list }
}

// Made once at start, so that no write makes a folder on the mount point of a missing disk.
async function makeShards (dataDir) {
  const folders = SHARDS.map((shard) => path.join(dataDir, shardPath(shard)))

  try {
    await Promise.all(folders.map((folder) => mkdir(folder, { recursive: true, mode: PRIVATE_FOLDER })))
    await syncFolder(path.dirname(folders[0]))
    await syncFolder(dataDir)
  } catch (error) {
    throw new SettingError('DATA_DIR', `cannot be used (${error.message})`)
  }
}

async function openIfThere (target) {
  try {
    return await open(target)
  } catch (error) {
    if (error.code === 'ENOENT') return null
    throw asStoreError(error)
  }
}

function asStoreError (error) {
  if (!error.syscall) return error

  return new StoreUnavailable(`The disk store failed: ${error.code} in ${error.syscall}`, { cause: error })
}

function throwStoreError (error) {
  throw asStoreError(error)
}
