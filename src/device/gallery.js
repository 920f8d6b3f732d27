// The phone's photos and videos. Permissions and originals differ so much between the platforms
// that each has a file of its own.

import { SECOND_MS } from '@khizana/common/time.js'
import { CameraRoll } from '@react-native-camera-roll/camera-roll'
import { Platform } from 'react-native'

import { androidGallery } from './android-gallery.js'
import { deniedError } from './device-errors.js'
import { uriOf } from './file-uri.js'
import { iosGallery } from './ios-gallery.js'

const { cheapFields, maySave, ...platformCalls } = Platform.OS === 'ios' ? iosGallery : androidGallery

function toAsset ({ node }) {
  return {
    id: node.image.uri,
    name: node.image.filename,
    // A MIME type on Android, and the bare word on iOS.
    isVideo: Boolean(node.type?.startsWith('video')),
    takenAt: Math.round(node.timestamp * SECOND_MS),
    modifiedAt: Math.round(node.modificationTimestamp * SECOND_MS)
  }
}

// A cursor can skip or repeat assets when the gallery changes between two pages.
async function page ({ cursor, limit, album }) {
  const { edges, page_info: pageInfo } = await CameraRoll.getPhotos({
    first: limit,
    include: cheapFields,
    ...(cursor && { after: cursor }),
    // iOS ignores the album's name unless it is also given the type.
    ...(album && { groupName: album, groupTypes: 'Album' })
  })

  return { assets: edges.map(toAsset), nextCursor: pageInfo.has_next_page ? pageInfo.end_cursor : null }
}

// Albums are asked for by title, so two with the same title count as one.
async function albums () {
  const counts = new Map()
  for (const { title, count } of await CameraRoll.getAlbums()) {
    counts.set(title, (counts.get(title) ?? 0) + count)
  }

  return [...counts].map(([title, count]) => ({ title, count }))
}

async function saveToGallery ({ path, isVideo }) {
  if (!await maySave()) throw deniedError()

  await CameraRoll.saveAsset(uriOf(path), { type: isVideo ? 'video' : 'photo' })
}

export const gallery = { ...platformCalls, page, albums, saveToGallery }
