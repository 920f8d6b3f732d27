// Stands in for src/device/gallery.js, with the camera roll's habits: cursors that skip or end
// early, copies on iOS, and Android's hidden locations.

import { deniedError } from '#device/device-errors.js'

import { forever } from './app-run.js'
import { createChannel } from './channel.js'
import { allBytes, hashContent, toContent } from './content.js'
import { nameOf } from './disk.js'
import { createPhotoLibrary } from './photo-library.js'

const LOCATION_BYTES = 4
const PHOTO_NAME = /\.(jpe?g|png|webp|gif|tiff?|dng|hei[cf]|avif)$/i
const VIDEO_NAME = /\.(mp4|mov|m4v|3gp|3g2|webm|mkv|avi)$/i

export function createGalleryStandIn ({ platform, clock, disk, appState, network }) {
  const library = createPhotoLibrary({ platform, clock })
  const pageRead = createChannel()
  const opened = []
  const saved = []
  let access = { status: 'undetermined', selected: new Set(), seesLocation: false }
  let promptAnswer = 'granted'

  const canSee = (id) => access.status === 'granted' || (access.status === 'limited' && access.selected.has(id))
  const findVisible = (id) => canSee(id) ? library.find(id) : undefined

  function listVisible (album) {
    if (access.status === 'granted') return library.list(album)
    // iOS shows its albums only with full access.
    if (platform === 'ios' && album) return []
    if (access.status === 'limited') return library.list(album).filter((entry) => canSee(entry.id))
    // Android shows an app with no permission an empty gallery.
    if (platform === 'android') return []

    throw new Error('Access to the photo library was denied')
  }

  function toAsset ({ id, name, isVideo, takenAt, modifiedAt }) {
    const knownName = platform === 'ios' ? null : name

    return { id, name: knownName, isVideo, takenAt, modifiedAt }
  }

  function startOfPage ({ listed, cursor }) {
    if (!cursor) return 0
    if (platform === 'android') return Number(cursor)

    const position = listed.indexOf(library.find(cursor))

    return position === -1 ? listed.length : position + 1
  }

  function readableContent (entry) {
    if (entry.trouble === 'unreadable') throw new Error('EIO: the asset cannot be read')
    if (platform === 'ios' || !entry.hasLocation || access.seesLocation) return entry.content

    return toContent(Uint8Array.from(allBytes(entry.content)).fill(0, -LOCATION_BYTES))
  }

  disk.mount((path) => {
    const entry = platform === 'android' && findVisible(path)

    return entry ? { content: readableContent(entry), modifiedAt: entry.modifiedAt } : null
  })

  const calls = {
    permission: () => platform === 'android' && access.status === 'denied' ? 'undetermined' : access.status,

    async requestPermission () {
      if (access.status === 'undetermined' || access.status === 'denied') await appState.showSystemScreen()
      if (access.status === 'undetermined') access.status = promptAnswer
      access.seesLocation = true

      return access.status
    },

    async chooseMore () {
      await appState.showSystemScreen()
      access.selected = new Set(library.ids())
    },

    page ({ cursor, limit, album }) {
      const listed = listVisible(album)
      const start = startOfPage({ listed, cursor })
      const end = start + limit
      const assets = listed.slice(start, end).map(toAsset)
      const endCursor = platform === 'android' ? String(end) : assets.at(-1)?.id
      const page = { assets, nextCursor: end < listed.length ? endCursor : null }

      pageRead.emit(page)

      return page
    },

    albums () {
      const titles = new Set(library.list().map((entry) => entry.album))
      const albums = [...titles].map((title) => ({ title, count: listVisible(title).length }))

      return albums.filter((album) => album.count > 0)
    },

    openOriginal ({ asset, copyTo }) {
      opened.push({ id: asset.id, network: network.controls.kind() })

      const entry = findVisible(asset.id)
      if (!entry) return null
      if (entry.trouble === 'hangs') return forever()
      if (platform === 'android') return { path: asset.id, name: asset.name, isCopy: false }

      disk.write(copyTo, readableContent(entry))

      return { path: copyTo, name: entry.name, isCopy: true }
    },

    saveToGallery ({ path, isVideo }) {
      if (access.status === 'denied') throw deniedError()
      if (!(isVideo ? VIDEO_NAME : PHOTO_NAME).test(path)) throw new Error('The extension does not fit')

      saved.push({ name: nameOf(path), bytes: allBytes(disk.read(path)) })
    }
  }

  return {
    open: (run) => run.nativeCalls(calls),

    reinstall () {
      access = { status: 'undetermined', selected: new Set(), seesLocation: false }
      library.renumber()
    },

    controls: {
      opened,
      saved,
      add: library.add,
      edit: library.edit,
      remove: library.remove,
      ids: library.ids,
      afterPage: pageRead.subscribe,
      contentOf: (id) => library.find(id)?.content,
      hashOf: (id) => hashContent(library.find(id).content),
      setTrouble (id, trouble) { library.find(id).trouble = trouble },
      answerWith (status) { promptAnswer = status },

      setPermission (status, { selected = [] } = {}) {
        access = { ...access, status, selected: new Set(selected) }
      }
    }
  }
}
