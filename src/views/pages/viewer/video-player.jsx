// Plays a video with the system's controls, from its offline copy or streamed from the server.

import { StyleSheet, View } from 'react-native'

import { viewerStrings } from '#strings/viewer.js'
import { colors } from '#styles/tokens.js'
import { LoadingState } from '#views/components/loading-state.jsx'
import { useDevice } from '#views/hooks/use-core.js'
import { useInFront } from '#views/hooks/use-in-front.js'

import { NotKept, NotShown } from './not-shown.jsx'
import { usePlayback } from './use-playback.js'

export function VideoPlayer ({ file, onDownload }) {
  const { Video } = useDevice()
  const inFront = useInFront()
  const { step, needsConnection, retry, playerProps } = usePlayback(file)

  if (needsConnection) return <NotKept />
  if (step === 'failed') {
    return <NotShown file={file} reason={viewerStrings.unplayable} onDownload={onDownload} onRetry={retry} />
  }

  return (
    <View style={styles.player}>
      {step !== 'finding' && (
        <Video {...playerProps} paused={!inFront} accessibilityLabel={file.name} style={styles.player} />
      )}
      {step !== 'playing' && <View style={[StyleSheet.absoluteFill, styles.wait]}><LoadingState /></View>}
    </View>
  )
}

const styles = StyleSheet.create({
  player: { flex: 1, backgroundColor: colors.backdrop },
  wait: { pointerEvents: 'none' }
})
