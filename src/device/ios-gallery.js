// The gallery on iOS, where an original may be in iCloud and has to be copied out to be read.

import {
  CameraRoll,
  cameraRollEventEmitter,
  iosReadGalleryPermission,
  iosRefreshGallerySelection,
  iosRequestReadWriteGalleryPermission
} from '@react-native-camera-roll/camera-roll'
import { NativeModules } from 'react-native'

import { rethrowNamingFullDisk } from './device-errors.js'
import { fileSystem } from './file-system.js'
import { pathOf } from './file-uri.js'

const STATUSES = { granted: 'granted', limited: 'limited', 'not-determined': 'undetermined' }
const ASSET_IS_GONE = 'No asset found'
const EXTENSION = /\.[^./]+$/

async function permission () {
  return STATUSES[await iosReadGalleryPermission('readWrite')] ?? 'denied'
}

async function requestPermission () {
  await iosRequestReadWriteGalleryPermission()

  return permission()
}

// The library answers as soon as the system's picker opens, so this waits for the selection to change.
async function chooseMore () {
  await iosRefreshGallerySelection()
  await new Promise((resolve) => {
    const subscription = cameraRollEventEmitter.addListener('onLibrarySelectionChange', () => {
      subscription.remove()
      resolve()
    })
  })
}

// The library reads back what it saved, so with add-only access a good save would look failed.
async function maySave () {
  return await requestPermission() !== 'denied'
}

async function openOriginal ({ asset, copyTo }) {
  const name = await (asset.isVideo ? copyVideo({ asset, copyTo }) : copyPhoto({ asset, copyTo }))

  return name ? { path: copyTo, name, isCopy: true } : null
}

async function copyVideo ({ asset, copyTo }) {
  await fileSystem.remove(copyTo)

  return NativeModules.GalleryVideos.exportVideo(asset.id.replace('ph://', ''), copyTo).catch(rethrowNamingFullDisk)
}

async function copyPhoto ({ asset, copyTo }) {
  const file = await findFile(asset)
  if (file) await fileSystem.copy({ from: file.path, to: copyTo })

  return file?.name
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

export const iosGallery = {
  // Here a name costs a look-up for each asset.
  cheapFields: [],
  permission,
  requestPermission,
  chooseMore,
  maySave,
  openOriginal
}
