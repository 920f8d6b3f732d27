// Everything that was chosen to be kept offline, with the room it takes and a way to clear it.

import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { sortItems } from '#core/offline/kept-listing.js'
import { formatSize } from '#strings/format.js'
import { offlineStrings } from '#strings/offline.js'
import { colors } from '#styles/tokens.js'
import { Button } from '#views/components/button.jsx'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { LoadingState } from '#views/components/loading-state.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'
import { Page } from '#views/layouts/page.jsx'

import { KeptRow } from './kept-row.jsx'

const idOf = (item) => item.id

export function OfflineFilesPage () {
  const { loaded, kept, totalBytes } = useSelector((state) => state.offline)
  const items = useMemo(() => sortItems(Object.values(kept).map(({ item }) => item)), [kept])
  const renderRow = ({ item }) => <KeptRow summary={kept[item.id]} />

  return (
    <Page back title={offlineStrings.title}>
      {!loaded && <LoadingState />}
      {loaded && items.length === 0 && (
        <EmptyState icon='cloud-download-outline' title={offlineStrings.emptyTitle} hint={offlineStrings.emptyHint} />
      )}
      {items.length > 0 && (
        <>
          <Total bytes={totalBytes} />
          <FlashList data={items} keyExtractor={idOf} renderItem={renderRow} />
        </>
      )}
    </Page>
  )
}

function Total ({ bytes }) {
  const { offline } = useAccount()
  const [isAsking, setIsAsking] = useState(false)
  const clear = useAction({ run: offline.clear })

  return (
    <>
      <ListRow
        title={formatSize(bytes)}
        detail={offlineStrings.total}
        end={<Button kind='dangerText' label={offlineStrings.clear} onPress={() => setIsAsking(true)} />}
        style={styles.total}
      />
      {isAsking && (
        <ConfirmDialog
          danger
          title={offlineStrings.clearTitle}
          message={offlineStrings.clearMessage}
          confirmLabel={offlineStrings.clearConfirm}
          busy={clear.busy}
          onConfirm={clear.start}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  total: { backgroundColor: colors.raised }
})
