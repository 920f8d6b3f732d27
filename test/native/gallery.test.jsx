// The gallery's adapter.

import { setImmediate as nextTurn } from 'node:timers/promises'

import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native'

import { nativeError } from './support/native-files.js'
import { mockNativeModules } from './support/native-modules.js'

const native = mockNativeModules()
const { fileSystem } = require('#device/file-system.js')
const { gallery } = require('#device/gallery.js')
const copyTo = `${fileSystem.documentsDir}/copy`
const { PERMISSIONS } = PermissionsAndroid

const askedOnAndroid = () => native.PermissionsAndroid.requestMultiplePermissions.mock.calls.flat(2)

function grantOnAndroid (names) {
  native.PermissionsAndroid.checkPermission.mockImplementation(async (name) => names.includes(name))
}

async function addAsset (photo) {
  const id = native.addPhoto({ content: 'a photo', ...photo })

  return (await gallery.page({ limit: 100 })).assets.find((asset) => asset.id === id)
}

test('an asset that has left the gallery opens as null', async () => {
  const asset = await addAsset({ name: 'gone.jpg' })
  native.removePhoto(asset.id)

  expect(await gallery.openOriginal({ asset, copyTo })).toBeNull()
})

test('access to selected photos reads as limited', async () => {
  native.RNCCameraRollPermission.checkPermission.mockResolvedValue('limited')
  grantOnAndroid([PERMISSIONS.READ_MEDIA_VISUAL_USER_SELECTED])

  expect(await gallery.permission()).toBe('limited')
})

if (Platform.OS === 'android') {
  test('asking for the gallery also asks for the places in its photos', async () => {
    grantOnAndroid([])

    await gallery.requestPermission()

    expect(askedOnAndroid()).toContain(PERMISSIONS.ACCESS_MEDIA_LOCATION)
  })

  test('someone who has selected photos is not asked to select again', async () => {
    grantOnAndroid([PERMISSIONS.READ_MEDIA_VISUAL_USER_SELECTED])

    await gallery.requestPermission()

    expect(askedOnAndroid()).not.toContain(PERMISSIONS.READ_MEDIA_IMAGES)
  })

  test("choosing more photos opens the system's selection", async () => {
    grantOnAndroid([PERMISSIONS.READ_MEDIA_VISUAL_USER_SELECTED])

    await gallery.chooseMore()

    expect(askedOnAndroid()).toContain(PERMISSIONS.READ_MEDIA_IMAGES)
  })
}

if (Platform.OS === 'ios') {
  test('an edited photo takes the extension of the file that is sent', async () => {
    const asset = await addAsset({ name: 'IMG_7.HEIC', fileName: 'FullSizeRender.jpg' })

    expect((await gallery.openOriginal({ asset, copyTo })).name).toBe('IMG_7.jpg')
  })

  test.each(['NSCocoaErrorDomain:640', 'PHPhotosErrorDomain:3305'])('%s fails with no_space', async (code) => {
    const asset = await addAsset({ name: 'IMG_9.MOV' })
    native.GalleryOriginals.exportAsset.mockRejectedValueOnce(nativeError(code))

    await expect(gallery.openOriginal({ asset, copyTo })).rejects.toMatchObject({ code: 'no_space' })
  })

  test('choosing more photos ends when the selection changes, not when the picker opens', async () => {
    const steps = []
    const choosing = gallery.chooseMore().then(() => steps.push('ended'))
    await nextTurn()

    steps.push('chosen')
    DeviceEventEmitter.emit('onLibrarySelectionChange')
    await choosing

    expect(steps).toEqual(['chosen', 'ended'])
  })
}
