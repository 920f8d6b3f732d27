// Everything that was chosen to be kept offline, with the room it takes and a way to clear it.

import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { sortItems } from '#core/offline/kept-listing.js'
import { formatSize } from '#strings/format.js'
import { offlineStrings } from '#strings/offline.js'
import { colors } from '#styles/tokens.js'
import { Button } from '#views/components/button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { List } from '#views/components/list.jsx'
import { LoadingState } from '#views/components/loading-state.jsx'
import { useAccount } from '#views/hooks/use-core.js'
import { Page } from '#views/layouts/page.jsx'

import { KeptRow } from './kept-row.jsx'
import { RemoveDialog } from './remove-dialog.jsx'

export function OfflineFilesPage () {
  const { offline } = useAccount()
  const [itemToRemove, setItemToRemove] = useState(null)
  const { loaded, kept, totalBytes } = useSelector((state) => state.offline)
  const items = useMemo(() => sortItems(Object.values(kept).map(({ item }) => item)), [kept])
  const renderRow = ({ item }) => <KeptRow summary={kept[item.id]} onRemove={setItemToRemove} />

  return (
    <Page back scroll={items.length === 0} title={offlineStrings.title}>
      {!loaded && <LoadingState />}
      {loaded && items.length === 0 && (
        <EmptyState
          icon='cloud-download-outline'
          title={offlineStrings.emptyTitle}
          hint={offlineStrings.emptyHint}
        />
      )}
      {items.length > 0 && (
        <>
          <Total bytes={totalBytes} />
          <List data={items} renderItem={renderRow} />
        </>
      )}
      {itemToRemove && (
        <RemoveDialog
          title={offlineStrings.removeQuestion(itemToRemove.name)}
          remove={() => offline.remove(itemToRemove)}
          onClose={() => setItemToRemove(null)}
        />
      )}
    </Page>
  )
}

function Total ({ bytes }) {
  const { offline } = useAccount()
  const [isAsking, setIsAsking] = useState(false)

  return (
    <>
      <ListRow
        title={formatSize(bytes)}
        detail={offlineStrings.total}
        end={<Button kind='dangerText' label={offlineStrings.clear} onPress={() => setIsAsking(true)} />}
        style={styles.total}
      />
      {isAsking && (
        <RemoveDialog
          title={offlineStrings.clearQuestion}
          remove={offline.clear}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  total: { backgroundColor: colors.raised }
})
