// One picture of the pager. Its thumbnail is already on the phone, and shows until the preview
// arrives. The original is fetched only for someone who zooms.

import { useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { fitContainer } from 'react-native-zoom-toolkit'

import { isPassingFailure } from '#core/api/api-error.js'
import { errorText } from '#strings/errors.js'
import { viewerStrings } from '#strings/viewer.js'
import { itemIcon } from '#views/components/content/item-icon.js'
import { EmptyState } from '#views/components/empty-state.jsx'
import { LoadingState } from '#views/components/loading-state.jsx'
import { useOnline } from '#views/hooks/use-online.js'
import { usePicture } from '#views/hooks/use-picture.js'
import { useSlow } from '#views/hooks/use-slow.js'

import { NotKept } from './not-shown.jsx'
import { Original } from './original.jsx'
import { StageLabel } from './stage-label.jsx'

const MAX_ORIGINAL_BYTES = 20 * 1024 * 1024
const STILLS_THAT_PHONES_DRAW = ['image/jpeg', 'image/png', 'image/webp', 'image/heic', 'image/heif']

/** `stage` is the pager's size, or null before it is measured. */
export function Slide ({ file, stage, wasZoomed }) {
  const isSmallEnough = file.sizeBytes <= MAX_ORIGINAL_BYTES
  const sharpens = wasZoomed && isSmallEnough && STILLS_THAT_PHONES_DRAW.includes(file.mime)
  // A preview stands still, so a GIF is its own preview.
  const moves = isSmallEnough && file.mime === 'image/gif'

  const thumbnail = usePicture({ file, part: 'thumbnail' })
  const preview = usePicture({ file, part: moves ? 'content' : 'preview' })
  const [drawn, setDrawn] = useState(null)

  // Zooming pans to the slide's edges, so the slide takes the picture's own shape.
  const size = drawn?.source && stage ? fitContainer(drawn.source.width / drawn.source.height, stage) : stage

  return (
    <View style={{ width: size?.width, height: size?.height }}>
      {!thumbnail.uri && !preview.uri && <NoPicture file={file} error={preview.error} />}
      {thumbnail.uri && !drawn && <Picture aria-hidden uri={thumbnail.uri} />}
      {preview.uri && (
        <Picture
          accessible
          role='img'
          aria-label={file.name}
          uri={preview.uri}
          onLoad={({ nativeEvent }) => setDrawn(nativeEvent)}
        />
      )}
      {sharpens && <Original file={file} />}
      {thumbnail.uri && !preview.uri && <WhyBlurred error={preview.error} />}
    </View>
  )
}

// By default Android shrinks a local picture to its view, which would blur it when zoomed.
function Picture ({ uri, ...imageProps }) {
  return (
    <Image
      {...imageProps}
      source={{ uri }}
      resizeMode='contain'
      resizeMethod='scale'
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  )
}

function WhyBlurred ({ error }) {
  const isSlow = useSlow()
  if (error) return isPassingFailure(error) && <StageLabel text={viewerStrings.lowQuality} />

  return isSlow && <StageLabel text={viewerStrings.loadingPreview} />
}

function NoPicture ({ file, error }) {
  const online = useOnline()

  if (!error) return <LoadingState />
  if (!online) return <NotKept />

  const hint = error.code === 'no_thumbnail' && viewerStrings.downloadHint
  return <EmptyState icon={itemIcon(file)} title={errorText(error)} hint={hint} />
}
