// One upload in a list: how far it has got or why it failed, and what can be done about it.

import { StyleSheet } from 'react-native'

import { hasContent } from '#core/uploads/upload-list.js'
import { common } from '#strings/common.js'
import { formatPercent, formatSizeOf, isolate, joinDetails } from '#strings/format.js'
import { transferStrings } from '#strings/transfers.js'
import { radius, sizes } from '#styles/tokens.js'
import { Button } from '#views/components/button.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { useUploadFace } from '#views/hooks/use-upload-face.js'

import { AssetPicture } from './asset-picture.jsx'

function detailOf ({ upload, waitReason }) {
  const { status, lastError, sentBytes, sizeBytes } = upload
  if (status === 'failed') return transferStrings.failure(lastError)
  if (status === 'duplicate') return transferStrings.awaitsAnswer

  const amount = sizeBytes > 0 && formatSizeOf({ part: sentBytes, whole: sizeBytes })
  if (status === 'uploading') {
    return amount ? joinDetails([formatPercent(sentBytes / sizeBytes), amount]) : transferStrings.preparing
  }

  const wait = lastError && !waitReason ? transferStrings.retrying : transferStrings.waiting(waitReason)

  return joinDetails([wait, sentBytes > 0 && amount])
}

export function UploadRow ({ upload, waitReason, onRetry, onCancel }) {
  const { name, asset } = useUploadFace(upload)
  const hasFailed = upload.status === 'failed'
  const canRetry = hasFailed && hasContent(upload)

  return (
    <ListRow
      title={isolate(name)}
      titleLines={1}
      detail={detailOf({ upload, waitReason })}
      detailTone={hasFailed ? 'error' : 'secondary'}
      start={<AssetPicture asset={asset} style={styles.picture} />}
      end={<Buttons name={name} onRetry={canRetry && onRetry} onCancel={onCancel} />}
    />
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
  picture: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radius.control }
})
