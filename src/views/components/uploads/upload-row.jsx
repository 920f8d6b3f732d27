// One upload in a list: how far it has got or why it failed, and what can be done about it.

import { StyleSheet, View } from 'react-native'

import { hasContent } from '#core/uploads/upload-list.js'
import { common } from '#strings/common.js'
import { formatSizeOf, isolate, joinDetails } from '#strings/format.js'
import { transferStrings } from '#strings/transfers.js'
import { radius, sizes, space } from '#styles/tokens.js'
import { Button } from '#views/components/button.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { ProgressBar } from '#views/components/progress-bar.jsx'
import { useUploadFace } from '#views/hooks/use-upload-face.js'

import { AssetPicture } from './asset-picture.jsx'
import { useCause } from './use-cause.js'

function progressOf ({ upload, waitReason }) {
  const { status, lastError, sentBytes, sizeBytes } = upload
  if (status === 'duplicate') return transferStrings.awaitsAnswer

  const amount = sizeBytes > 0 && formatSizeOf({ part: sentBytes, whole: sizeBytes })
  if (status === 'uploading') return amount || transferStrings.preparing

  const wait = lastError && !waitReason ? transferStrings.retrying : transferStrings.waiting(waitReason)

  return joinDetails([wait, sentBytes > 0 && amount])
}

export function UploadRow ({ upload, waitReason, onRetry, onCancel }) {
  const { name, asset } = useUploadFace(upload)
  const hasFailed = upload.status === 'failed'
  const cause = useCause(hasFailed ? [upload] : [])
  const canRetry = hasFailed && hasContent(upload)

  return (
    <View>
      <ListRow
        title={isolate(name)}
        titleLines={1}
        detail={cause ?? progressOf({ upload, waitReason })}
        detailTone={hasFailed ? 'error' : 'secondary'}
        start={<AssetPicture asset={asset} style={styles.picture} />}
        end={<Buttons name={name} onRetry={canRetry && onRetry} onCancel={onCancel} />}
      />
      {!hasFailed && upload.sentBytes > 0 && (
        <View style={styles.progress}>
          <ProgressBar fraction={upload.sentBytes / upload.sizeBytes} label={name} />
        </View>
      )}
    </View>
  )
}

// Beside Cancel, Retry in words would leave no room for the cause.
function Buttons ({ name, onRetry, onCancel }) {
  const retryLabel = transferStrings.retryOne(name)
  if (!onCancel) return <Button kind='text' label={common.retry} accessibilityLabel={retryLabel} onPress={onRetry} />

  return (
    <>
      {onRetry && <IconButton icon='refresh' label={retryLabel} onPress={onRetry} />}
      <IconButton icon='close' label={transferStrings.cancelOne(name)} onPress={onCancel} />
    </>
  )
}

const styles = StyleSheet.create({
  picture: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radius.control },
  progress: { position: 'absolute', bottom: 0, start: space.md, end: space.md }
})
