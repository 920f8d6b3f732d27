// One picture of the pager. Its thumbnail is already on the phone, and shows until the preview
// arrives. After a zoom, the original is laid over both.

import { useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { fitContainer } from 'react-native-zoom-toolkit'

import { errorText } from '#strings/errors.js'
import { viewerStrings } from '#strings/viewer.js'
import { itemIcon } from '#views/components/content/item-icon.js'
import { EmptyState } from '#views/components/empty-state.jsx'
import { LoadingState } from '#views/components/loading-state.jsx'
import { useOnline } from '#views/hooks/use-online.js'
import { usePicture } from '#views/hooks/use-picture.js'

import { NotKept } from './not-shown.jsx'
import { MAX_ORIGINAL_BYTES } from './use-original.js'
import { WhyBlurred } from './why-blurred.jsx'

/** `stage` is the pager's size, or null before it is measured. */
export function Slide ({ file, stage, originalUri }) {
  // A preview stands still, so a GIF is its own preview.
  const moves = file.mime === 'image/gif' && file.sizeBytes <= MAX_ORIGINAL_BYTES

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
      {originalUri && <Original uri={originalUri} />}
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

// With any other `resizeMethod`, Android halves a picture until it fits 2,048 pixels.
function Original ({ uri }) {
  return <Image aria-hidden source={{ uri }} resizeMode='contain' resizeMethod='none' style={styles.original} />
}

function NoPicture ({ file, error }) {
  const online = useOnline()

  if (!error) return <LoadingState />
  if (!online) return <NotKept />

  const hint = error.code === 'no_thumbnail' && viewerStrings.downloadHint
  return <EmptyState icon={itemIcon(file)} title={errorText(error)} hint={hint} />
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
