// A photo's original, laid over its preview so that a zoom shows real detail. Where the phone cannot
// load or draw it, nothing is added and the preview stays.

import { useEffect, useState } from 'react'
import { Image, StyleSheet } from 'react-native'

import { useDevice } from '#views/hooks/use-core.js'
import { usePicture } from '#views/hooks/use-picture.js'

// Android ends an app that draws a bitmap of more than 100 MB, and a pixel takes four bytes.
const ANDROID_MAX_PIXELS = 25_000_000

export function Original ({ file }) {
  const { uri } = usePicture({ file, part: 'content' })
  const canBeDrawn = useCanBeDrawn(uri)
  if (!canBeDrawn) return null

  // With any other `resizeMethod`, Android halves a picture until it fits 2,048 pixels.
  return <Image aria-hidden source={{ uri }} resizeMode='contain' resizeMethod='none' style={styles.original} />
}

function useCanBeDrawn (uri) {
  const { platform } = useDevice()
  const [pixels, setPixels] = useState(null)

  useEffect(() => {
    if (uri) Image.getSize(uri, (width, height) => setPixels(width * height), () => setPixels(null))
  }, [uri])

  return pixels !== null && (platform === 'ios' || pixels <= ANDROID_MAX_PIXELS)
}

const styles = StyleSheet.create({
  // iOS decodes only as many pixels as a view has, so this one is laid out large and scaled back.
  original: {
    position: 'absolute',
    top: '-100%',
    start: '-100%',
    width: '300%',
    height: '300%',
    transform: [{ scale: 1 / 3 }]
  }
})
