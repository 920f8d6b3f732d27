// Plays a video with the system's controls, from its offline copy or streamed from the server.

import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { videoSource } from '#core/content/sources.js'
import { viewerStrings } from '#strings/viewer.js'
import { colors } from '#styles/tokens.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useInFront } from '#views/hooks/use-in-front.js'
import { useOnline } from '#views/hooks/use-online.js'

import { NotKept, NotShown } from './not-shown.jsx'

export function VideoPlayer ({ file, onDownload }) {
  const account = useAccount()
  const online = useOnline()
  const inFront = useInFront()
  const [video, setVideo] = useState(null)
  const [failed, setFailed] = useState(false)
  const { id, mime } = file
  const { Video } = account.device

  useEffect(() => {
    videoSource(account, { id, mime }).then(setVideo, () => setFailed(true))
  }, [account, id, mime])

  if (video?.isStreamed && !online) return <NotKept />
  if (failed) {
    const retry = () => setFailed(false)

    return <NotShown file={file} reason={viewerStrings.unplayable} onDownload={onDownload} onRetry={retry} />
  }
  if (!video) return <View style={styles.player} />

  return (
    <Video
      source={video.source}
      paused={!inFront}
      accessibilityLabel={file.name}
      onError={() => setFailed(true)}
      style={styles.player}
    />
  )
}

const styles = StyleSheet.create({
  player: { flex: 1, backgroundColor: colors.backdrop }
})
