// The gallery on Android, where the library leaves permissions to the app.

import { PermissionsAndroid, Platform } from 'react-native'

import { fileSystem } from './file-system.js'

const ANDROID_10 = 29
const ANDROID_13 = 33
const ANDROID_14 = 34

function permissionsToRead () {
  const names = PermissionsAndroid.PERMISSIONS

  return {
    everything: Platform.Version >= ANDROID_13
      ? [names.READ_MEDIA_IMAGES, names.READ_MEDIA_VIDEO]
      : [names.READ_EXTERNAL_STORAGE],
    selection: Platform.Version >= ANDROID_14 ? [names.READ_MEDIA_VISUAL_USER_SELECTED] : [],
    // Without it Android zeroes a photo's coordinates as it is read, which changes its hash.
    location: Platform.Version >= ANDROID_10 ? [names.ACCESS_MEDIA_LOCATION] : []
  }
}

function checkEach (names) {
  return Promise.all(names.map((name) => PermissionsAndroid.check(name)))
}

// Android cannot say whether a missing permission was refused or never asked for.
async function permission () {
  const { everything, selection } = permissionsToRead()

  if ((await checkEach(everything)).every(Boolean)) return 'granted'
  if ((await checkEach([...everything, ...selection])).some(Boolean)) return 'limited'

  return 'undetermined'
}

function askForEverything () {
  return PermissionsAndroid.requestMultiple(Object.values(permissionsToRead()).flat())
}

async function requestPermission () {
  // Someone who has selected photos would be made to select again each time.
  if (await permission() === 'limited') await PermissionsAndroid.requestMultiple(permissionsToRead().location)
  else await askForEverything()

  const status = await permission()

  return status === 'undetermined' ? 'denied' : status
}

async function maySave () {
  if (Platform.Version >= ANDROID_10) return true

  const answer = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE)

  return answer === PermissionsAndroid.RESULTS.GRANTED
}

async function openOriginal ({ asset }) {
  if (!await fileSystem.stat(asset.id)) return null

  return { path: asset.id, name: asset.name, isCopy: false }
}

export const androidGallery = {
  cheapFields: ['filename'],
  permission,
  requestPermission,
  // Asking again is what opens the system's selection.
  chooseMore: askForEverything,
  maySave,
  openOriginal
}
