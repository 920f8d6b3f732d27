// Fetches a photo's original once it has been zoomed, so that the zoom shows real detail. Where the
// phone cannot draw the original it gives no `uri`, and the preview stays.

import { useEffect, useState } from 'react'
import { Image } from 'react-native'

import { useDevice } from '#views/hooks/use-core.js'
import { usePicture } from '#views/hooks/use-picture.js'

export const MAX_ORIGINAL_BYTES = 20 * 1024 * 1024

const STILLS_THAT_PHONES_DRAW = ['image/jpeg', 'image/png', 'image/webp', 'image/heic', 'image/heif']
// Android ends an app that draws a bitmap of more than 100 MB, and a pixel takes four bytes.
const ANDROID_MAX_PIXELS = 25_000_000

export function useOriginal ({ file, wasZoomed }) {
  const { platform } = useDevice()
  const [pixels, setPixels] = useState(null)

  const maySharpen = file.sizeBytes <= MAX_ORIGINAL_BYTES && STILLS_THAT_PHONES_DRAW.includes(file.mime)
  const isWanted = wasZoomed && maySharpen
  const { uri, error } = usePicture({ file, part: 'content', enabled: isWanted })

  useEffect(() => {
    if (uri) Image.getSize(uri, (width, height) => setPixels(width * height), () => setPixels(null))
  }, [uri])

  const canBeDrawn = pixels !== null && (platform === 'ios' || pixels <= ANDROID_MAX_PIXELS)

  return { uri: isWanted && canBeDrawn ? uri : null, isAwaited: isWanted && !uri, error }
}
