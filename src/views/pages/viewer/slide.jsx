// One picture of the pager. Its thumbnail is already on the phone, and shows until the preview arrives.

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

import { NotKept } from './not-shown.jsx'
import { StageLabel } from './stage-label.jsx'

// A preview stands still, so a GIF is shown from its original unless that is huge.
const MAX_GIF_BYTES = 20 * 1024 * 1024

/** `stage` is the pager's size, or null before it is measured. */
export function Slide ({ file, stage }) {
  const moves = file.mime === 'image/gif' && file.sizeBytes <= MAX_GIF_BYTES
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
      {thumbnail.uri && isPassingFailure(preview.error) && <StageLabel text={viewerStrings.lowQuality} />}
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

function NoPicture ({ file, error }) {
  const online = useOnline()

  if (!error) return <LoadingState />
  if (!online) return <NotKept />

  const hint = error.code === 'no_thumbnail' && viewerStrings.downloadHint
  return <EmptyState icon={itemIcon(file)} title={errorText(error)} hint={hint} />
}
