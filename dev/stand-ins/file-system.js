// Stands in for src/device/file-system.js.

import { noSpaceError } from '#device/device-errors.js'
import { uriOf as phoneUriOf } from '#device/file-uri.js'

import { allBytes, fromBase64, hashContent, joinContent, sliceContent, toBase64, toContent } from './content.js'
import { nameOf } from './disk.js'

const inBrowser = typeof document !== 'undefined'

export function createFileSystemStandIn ({ platform, disk, contentOfAsset }) {
  const counts = { stats: 0, hashes: 0, slices: 0, reads: 0 }
  const browserUris = new WeakMap()

  function uriOf (path) {
    const content = inBrowser && (contentOfAsset(path) ?? disk.find(path)?.content)
    if (!content) return phoneUriOf(path)

    if (!browserUris.has(content)) {
      browserUris.set(content, URL.createObjectURL(new Blob([allBytes(content)])))
    }

    return browserUris.get(content)
  }

  function describe (path) {
    const file = disk.find(path)

    return file && { sizeBytes: file.content.sizeBytes, modifiedAt: file.modifiedAt }
  }

  const calls = {
    stat (path) {
      counts.stats += 1

      return describe(path)
    },

    hash (path) {
      counts.hashes += 1

      return hashContent(disk.read(path))
    },

    slice ({ from, to, start, end }) {
      counts.slices += 1
      const content = disk.read(from)
      disk.remove(to)

      // On iOS the library ignores a failed write, and leaves a short file.
      const reached = platform === 'ios' ? Math.min(end, start + disk.freeBytes()) : end
      disk.write(to, sliceContent(content, { start, end: reached }))
    },

    copy ({ from, to }) {
      disk.write(to, disk.read(from))
    },

    // As on a phone, what fitted stays in the file when the rest does not.
    append ({ from, to }) {
      const added = disk.read(from)
      const fitting = sliceContent(added, { start: 0, end: disk.freeBytes() })
      disk.write(to, joinContent(disk.find(to)?.content ?? toContent(''), fitting))

      if (fitting.sizeBytes < added.sizeBytes) throw noSpaceError()
    },

    move ({ from, to }) {
      const content = disk.read(from)
      disk.remove(from)
      disk.write(to, content)
    },

    list (folder) {
      return disk.pathsIn(folder).map((path) => {
        return { name: nameOf(path), path, sizeBytes: 0, modifiedAt: 0, ...describe(path) }
      })
    },

    readBase64 ({ path, start, length }) {
      counts.reads += 1
      const content = disk.read(path)
      if (platform === 'android' && length > 0 && start >= content.sizeBytes) throw new Error('Read past the end')

      return toBase64(allBytes(sliceContent(content, { start, end: start + length })))
    },

    writeBase64: ({ path, base64 }) => disk.write(path, toContent(fromBase64(base64))),
    remove: disk.remove,
    makeDir: disk.makeDir,
    freeBytes: disk.freeBytes
  }

  return {
    open: (run) => ({
      documentsDir: disk.documentsDir(),
      cacheDir: disk.cacheDir(),
      uriOf,
      ...run.nativeCalls(calls)
    }),

    controls: {
      counts,
      paths: disk.filePaths,
      setFreeBytes: disk.setFreeBytes,
      read: (path) => allBytes(disk.read(path)),
      write: (path, content) => disk.write(path, toContent(content)),
      emptyCache: () => disk.remove(disk.cacheDir())
    }
  }
}
