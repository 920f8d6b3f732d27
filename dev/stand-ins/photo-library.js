// The photos and videos on the stand-in phone, with each platform's ids and order.

import { toContent } from './content.js'

const SECOND_MS = 1000

export function createPhotoLibrary ({ platform, clock }) {
  const entries = new Map()
  const listsByAlbum = new Map()
  let lastNumber = 0

  // Android's media store keeps whole seconds.
  const modifiedNow = () => platform === 'ios' ? clock.now() : clock.now() - clock.now() % SECOND_MS

  function idFor ({ number, isVideo }) {
    if (platform === 'ios') return `ph://${String(number).padStart(8, '0')}-3F2A-4C1D-9B7E-5A6C8D0E1F24/L0/001`

    return `content://media/external/${isVideo ? 'video' : 'images'}/media/${number}`
  }

  function add ({ content, name, takenAt = clock.now(), album = 'Camera', isVideo = false, ...traits }) {
    lastNumber += 1
    const id = idFor({ number: lastNumber, isVideo })

    entries.set(id, {
      ...traits,
      id,
      content: toContent(content),
      name: name ?? (isVideo ? `VID_${lastNumber}.mp4` : `IMG_${lastNumber}.jpg`),
      takenAt,
      modifiedAt: modifiedNow(),
      album,
      isVideo
    })
    listsByAlbum.clear()

    return id
  }

  function remove (id) {
    entries.delete(id)
    listsByAlbum.clear()
  }

  // Newest first: by the date added on Android, by the date taken on iOS.
  function sortedList (album) {
    const listed = [...entries.values()].filter((entry) => !album || entry.album === album).reverse()

    return platform === 'ios' ? listed.sort((first, second) => second.takenAt - first.takenAt) : listed
  }

  return {
    add,
    remove,
    find: (id) => entries.get(id),
    ids: () => [...entries.keys()],

    list (album) {
      if (!listsByAlbum.has(album)) listsByAlbum.set(album, sortedList(album))

      return listsByAlbum.get(album)
    },

    // An edit takes a person at least a second, even under a frozen clock.
    edit (id, { content }) {
      const entry = entries.get(id)
      entry.content = toContent(content)
      entry.modifiedAt = Math.max(modifiedNow(), entry.modifiedAt + SECOND_MS)
    },

    renumber () {
      for (const entry of [...entries.values()]) {
        remove(entry.id)
        add(entry)
      }
    }
  }
}
