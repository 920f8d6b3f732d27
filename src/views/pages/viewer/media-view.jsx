// Photos and videos, one after another. A video that was tapped in a list plays at once; one that is
// reached by swiping waits under its play button.

import { mediaKind } from '@khizana/common/media-kind.js'
import { lazy, Suspense, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { viewerStrings } from '#strings/viewer.js'
import { colors, sizes, space } from '#styles/tokens.js'
import { Icon } from '#views/components/icon.jsx'
import { Touchable } from '#views/components/touchable.jsx'

import { VideoPlayer } from './video-player.jsx'

// The gesture and animation libraries are slow to start, so they wait for the first photo.
const MediaPager = lazy(async () => ({ default: (await import('./media-pager.jsx')).MediaPager }))

export function MediaView ({ file, neighbours, onShow, onDownload }) {
  const [playingId, setPlayingId] = useState(file.id)
  if (playingId !== null && playingId !== file.id) setPlayingId(null)

  const isVideo = mediaKind(file.mime) === 'video'
  if (isVideo && playingId === file.id) return <VideoPlayer file={file} onDownload={onDownload} />

  return (
    <View style={styles.stage}>
      <Suspense>
        <MediaPager {...neighbours} onShow={onShow} />
      </Suspense>
      {isVideo && (
        <Touchable label={viewerStrings.play} onPress={() => setPlayingId(file.id)} style={styles.play}>
          <Icon name='play' tone='onAccent' size={space.xl} />
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center', backgroundColor: colors.backdrop },
  play: {
    width: sizes.row,
    height: sizes.row,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.row / 2,
    overflow: 'hidden',
    backgroundColor: colors.accent
  }
})
