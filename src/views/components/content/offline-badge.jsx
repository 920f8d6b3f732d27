// Marks an item that is kept offline. It listens for progress by itself, so its row is not drawn again.

import { useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { formatPercent } from '#strings/format.js'
import { offlineStrings } from '#strings/offline.js'
import { sizes } from '#styles/tokens.js'
import { Icon } from '#views/components/icon.jsx'
import { Framed, Text } from '#views/components/text.jsx'
import { useAccount } from '#views/hooks/use-core.js'

const LOOKS = {
  saved: { name: 'check-circle', tone: 'success' },
  saving: { name: 'arrow-down', tone: 'accent' },
  waiting: { name: 'clock-outline', tone: 'secondary' },
  waitingForWifi: { name: 'clock-outline', tone: 'secondary' },
  failed: { name: 'alert-circle', tone: 'error' }
}

export function OfflineBadge ({ item, style }) {
  const { offline, store } = useAccount()
  const summary = useSelector((state) => state.offline.kept[item.id])
  // The files inside a kept folder can be too many for the store, so the service is asked about those.
  const hasCopy = useSyncExternalStore(store.subscribe, () => Boolean(offline.recordOf(item.id)?.copy))
  if (!summary && !hasCopy) return null

  const status = summary?.status ?? 'saved'

  return (
    <View accessible role='img' aria-label={offlineStrings.statuses[status]} style={[styles.badge, style]}>
      <Icon {...LOOKS[status]} size={sizes.smallIcon} />
      {status === 'saving' && summary.sizeBytes > 0 && (
        <Framed value>
          <Text variant='caption' tone='accent'>{formatPercent(summary.savedBytes / summary.sizeBytes)}</Text>
        </Framed>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center' }
})
