// One item that is kept offline: how far it has come, why it waits or failed, and what to do about it.

import { filesAndSize } from '#strings/archive.js'
import { errorText } from '#strings/errors.js'
import { formatSize, formatSizeOf, isolate, joinDetails } from '#strings/format.js'
import { offlineStrings } from '#strings/offline.js'
import { sizes } from '#styles/tokens.js'
import { OfflineBadge } from '#views/components/content/offline-badge.jsx'
import { Thumbnail } from '#views/components/content/thumbnail.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useOpenItem } from '#views/hooks/use-open-item.js'

export function KeptRow ({ summary, onRemove }) {
  const { item, status } = summary
  const { offline } = useAccount()
  const openItem = useOpenItem()
  const { start: keep } = useAction({ run: offline.keep })

  const button = ({ icon, label, act }) => (
    <IconButton icon={icon} tone='secondary' label={label(item.name)} onPress={() => act(item)} />
  )

  return (
    <ListRow
      title={isolate(item.name)}
      titleLines={1}
      label={item.name}
      detail={detailOf(summary)}
      detailTone={status === 'failed' ? 'error' : 'secondary'}
      start={<Thumbnail item={item} size={sizes.thumbnail} />}
      badges={<OfflineBadge item={item} />}
      onPress={() => openItem(item)}
      end={(
        <>
          {status === 'failed' && button({ icon: 'refresh', label: offlineStrings.retry, act: keep })}
          {status === 'waitingForWifi' && button({ icon: 'download', label: offlineStrings.now, act: keep })}
          {button({ icon: 'close', label: offlineStrings.remove, act: onRemove })}
        </>
      )}
    />
  )
}

function detailOf (summary) {
  const { item, status, errorCode: code, failedCount, savedBytes, sizeBytes } = summary
  const isFolder = item.type === 'folder'

  switch (status) {
    case 'saved':
      return isFolder ? filesAndSize(summary) : formatSize(sizeBytes)
    case 'saving':
      return formatSizeOf({ part: savedBytes, whole: sizeBytes })
    case 'failed':
      return joinDetails([isFolder && offlineStrings.failedItems(failedCount), errorText({ code })])
    default:
      return joinDetails([offlineStrings.statuses[status], isFolder && offlineStrings.savedOf(summary)])
  }
}
