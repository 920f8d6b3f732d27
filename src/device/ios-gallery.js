// The gallery on iOS, where an original may be in iCloud and has to be copied out to be read.

import { copyAssetsVideoIOS } from '@dr.pogodin/react-native-fs'
import { SECOND_MS } from '@khizana/common/time.js'
import {
  CameraRoll, iosReadGalleryPermission, iosRefreshGallerySelection, iosRequestReadWriteGalleryPermission
} from '@react-native-camera-roll/camera-roll'

import { rethrowNamingFullDisk } from './device-errors.js'
import { fileSystem } from './file-system.js'
import { pathOf } from './file-uri.js'

const STATUSES = { granted: 'granted', limited: 'limited', 'not-determined': 'undetermined' }
const ASSET_IS_GONE = 'No asset found'
const EXTENSION = /\.[^./]+$/
const MAX_VIDEOS_AT_ONE_MOMENT = 100

async function permission () {
  return STATUSES[await iosReadGalleryPermission('readWrite')] ?? 'denied'
}

async function requestPermission () {
  await iosRequestReadWriteGalleryPermission()

  return permission()
}

// The library reads back what it saved, so with add-only access a good save would look failed.
async function maySave () {
  return await requestPermission() !== 'denied'
}

async function openOriginal ({ asset, copyTo }) {
  // Photos presents slow motion as a composition with no file, which the camera roll cannot take.
  if (asset.isSlowMotion) return openSlowMotion({ asset, copyTo })

  const file = await findFile(asset)
  if (!file) return null

  try {
    await fileSystem.copy({ from: file.path, to: copyTo })
  } catch (error) {
    // Recent systems may refuse to let a video's own file be read.
    if (!asset.isVideo || error.code === 'no_space') throw error

    await exportVideo({ asset, copyTo })
  }

  return { path: copyTo, name: file.name, isCopy: true }
}

async function findFile (asset) {
  try {
    const { filepath, filename } = (await CameraRoll.iosGetImageDataById(asset.id)).node.image
    const path = pathOf(filepath)

    // An edited photo keeps its first name, though its file may be in another format.
    return { path, name: filename.replace(EXTENSION, (first) => path.match(EXTENSION)?.[0] ?? first) }
  } catch (error) {
    if (error.code === ASSET_IS_GONE) return null

    throw error
  }
}

// Exporting a video that is gone would block the file library for good, so it is looked up first.
async function openSlowMotion ({ asset, copyTo }) {
  const { edges } = await CameraRoll.getPhotos({
    first: MAX_VIDEOS_AT_ONE_MOMENT,
    assetType: 'Videos',
    fromTime: asset.takenAt - SECOND_MS,
    toTime: asset.takenAt + SECOND_MS,
    include: ['filename']
  })
  const listed = edges.find(({ node }) => node.image.uri === asset.id)
  if (!listed) return null

  await exportVideo({ asset, copyTo })

  return { path: copyTo, name: listed.node.image.filename, isCopy: true }
}

async function exportVideo ({ asset, copyTo }) {
  await fileSystem.remove(copyTo)
  await copyAssetsVideoIOS(asset.id, copyTo).catch(rethrowNamingFullDisk)
}

export const iosGallery = {
  // Here a name costs a look-up for each asset.
  cheapFields: [],
  permission,
  requestPermission,
  chooseMore: iosRefreshGallerySelection,
  maySave,
  openOriginal
}
