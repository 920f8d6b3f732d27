// Permission for the camera. The library is loaded only once a screen asks.

const STATUSES = { granted: 'granted', 'not-determined': 'undetermined' }

const loadCamera = async () => (await import('react-native-vision-camera')).Camera

// Android says 'denied' before it has ever been asked.
async function permission () {
  return STATUSES[(await loadCamera()).getCameraPermissionStatus()] ?? 'denied'
}

async function requestPermission () {
  // On Android even a needless request puts the app in the background, which closes locked folders.
  if (await permission() === 'granted') return 'granted'

  return (await loadCamera()).requestCameraPermission()
}

export const camera = { permission, requestPermission }
