// The native modules that touch files and the gallery, on a real temporary folder. Their names,
// arguments and failures follow their Kotlin, Java and Objective-C.

import { createHash } from 'node:crypto'
import * as fs from 'node:fs'
import { tmpdir } from 'node:os'
import { basename, join } from 'node:path'

import { Platform } from 'react-native'

const onIos = Platform.OS === 'ios'

export const nativeError = (code, message = code) => Object.assign(new Error(message), { code })

export function createNativeFiles () {
  const root = fs.mkdtempSync(join(tmpdir(), 'khizana phone-'))
  const [documents, cache, library] = ['Documents', 'Caches', 'DCIM'].map((name) => join(root, name))
  for (const folder of [documents, cache, library]) fs.mkdirSync(folder)

  const assets = new Map()
  const realPath = (path) => (!onIos && assets.get(path)?.path) || path

  function addPhoto ({ name, content, fileName = name }) {
    const number = assets.size + 1
    const uri = onIos ? `ph://${number}/L0/001` : `content://media/external/images/media/${number}`

    assets.set(uri, { name, path: join(library, fileName) })
    fs.writeFileSync(join(library, fileName), content)

    return uri
  }

  function refuseToReplace (path) {
    if (onIos && fs.existsSync(path)) throw nativeError('NSCocoaErrorDomain:516')
  }

  const ReactNativeFs = {
    getConstants: () => ({
      DocumentDirectoryPath: documents,
      CachesDirectoryPath: cache,
      MainBundlePath: onIos ? '/Khizana.app' : undefined
    }),
    exists: async (path) => fs.existsSync(path),
    mkdir: async (path) => fs.mkdirSync(path, { recursive: true }),
    unlink: async (path) => fs.rmSync(path, { recursive: true }),
    writeFile: async (path, base64) => fs.writeFileSync(path, base64, 'base64'),
    getFSInfo: async () => ({ freeSpace: 2 ** 40 }),
    readDir: async (folder) => fs.readdirSync(folder).map((name) => ({ name, size: 0, mtime: 0 })),

    async copyFile (from, to) {
      refuseToReplace(to)
      fs.copyFileSync(from, to)
    },

    async moveFile (from, to) {
      refuseToReplace(to)
      fs.renameSync(from, to)
    }
  }

  const ReactNativeBlobUtil = {
    getConstants: () => ({ DocumentDir: documents, CacheDir: cache }),
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    hash: async (path, algorithm) => createHash(algorithm).update(fs.readFileSync(realPath(path))).digest('hex'),
    writeFile: jest.fn(async (to, _encoding, from) => fs.appendFileSync(to, fs.readFileSync(from))),

    async slice (from, to, start, end) {
      fs.writeFileSync(to, fs.readFileSync(realPath(from)).subarray(start, end))
    },

    stat (path, answer) {
      const stats = fs.statSync(realPath(path), { throwIfNoEntry: false })
      if (stats) answer(null, { size: String(stats.size), lastModified: String(stats.mtimeMs) })
      else answer(`failed to stat path \`${path}\` because it does not exist or it is not a folder`)
    }
  }

  const RNCCameraRoll = {
    getPhotos: jest.fn(async ({ include }) => ({
      page_info: { has_next_page: false },
      edges: [...assets].map(([uri, { name }]) => ({
        node: {
          type: onIos ? 'image' : 'image/jpeg',
          subTypes: [],
          timestamp: 1700000000.25,
          modificationTimestamp: 1700000001,
          image: { uri, filename: include.includes('filename') ? name : null }
        }
      }))
    }))
  }

  const GalleryOriginals = {
    exportAsset: jest.fn(async (identifier, to) => {
      const asset = assets.get(`ph://${identifier}`)
      if (!asset) return undefined

      await ReactNativeFs.copyFile(asset.path, to)

      return { firstName: asset.name, fileName: basename(asset.path) }
    })
  }

  return {
    modules: { ReactNativeFs, ReactNativeBlobUtil, RNCCameraRoll, GalleryOriginals },
    addPhoto,
    realPath,
    removePhoto: (uri) => assets.delete(uri),
    erase: () => fs.rmSync(root, { recursive: true, force: true })
  }
}
