// The gallery on iOS, where an original may be in iCloud and has to be copied out to be read.

import {
  cameraRollEventEmitter,
  iosReadGalleryPermission,
  iosRefreshGallerySelection,
  iosRequestReadWriteGalleryPermission
} from '@react-native-camera-roll/camera-roll'
import { NativeModules } from 'react-native'

import { rethrowNamingFullDisk } from './device-errors.js'
import { fileSystem } from './file-system.js'

const STATUSES = { granted: 'granted', limited: 'limited', 'not-determined': 'undetermined' }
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
  await fileSystem.remove(copyTo)

  const copied = await NativeModules.GalleryOriginals.exportAsset(asset.id.replace('ph://', ''), copyTo)
    .catch(rethrowNamingFullDisk)

  return copied ? { path: copyTo, name: nameOf(copied), isCopy: true } : null
}

// An edited asset keeps its first name, though its file may be in another format.
function nameOf ({ firstName, fileName }) {
  return firstName.replace(EXTENSION, (first) => fileName.match(EXTENSION)?.[0] ?? first)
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
