// Permission for the camera. The library is loaded only once a screen asks.

const STATUSES = { granted: 'granted', 'not-determined': 'undetermined' }

export const camera = {
  // Android says 'denied' before it has ever been asked.
  async permission () {
    const { Camera } = await import('react-native-vision-camera')

    return STATUSES[Camera.getCameraPermissionStatus()] ?? 'denied'
  },

  async requestPermission () {
    const { Camera } = await import('react-native-vision-camera')

    return Camera.requestCameraPermission()
  }
}
