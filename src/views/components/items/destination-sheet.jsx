// Walks the owner's folders, from the top, to choose where items are moved.

import { useInfiniteQuery } from '@tanstack/react-query'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { subfoldersQuery } from '#core/files/queries.js'
import { ROOT_ID } from '#core/files/root-id.js'
import { recordsOf } from '#core/queries/paged-query.js'
import { isRefusal } from '#core/queries/query-client.js'
import { actionStrings, moveStrings, nameStrings } from '#strings/item-actions.js'
import { Button } from '#views/components/button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { Form } from '#views/components/form.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useAccount } from '#views/hooks/use-core.js'
import { useStandingError } from '#views/hooks/use-standing-error.js'

import { FolderBar } from './folder-bar.jsx'
import { FolderList } from './folder-list.jsx'
import { ItemRow } from './item-row.jsx'
import { NewFolderSheet } from './name-sheets.jsx'
import { useFolder } from './use-folder.js'

export function DestinationSheet ({ items, onChoose, onClose }) {
  const { api } = useAccount()
  const [folderId, setFolderId] = useState(ROOT_ID)
  const [naming, setNaming] = useState(false)
  const query = useInfiniteQuery(subfoldersQuery({ api, folderId }))
  const folder = useFolder({ folderId, listedAt: query.dataUpdatedAt })
  const refused = isRefusal(useStandingError(query))

  const choices = useMemo(() => {
    const movedIds = new Set(items.map((item) => item.id))

    return recordsOf(query.data).filter(({ id }) => !movedIds.has(id))
  }, [items, query.data])

  const alreadyHere = items.every((item) => (item.parentId ?? item.folderId ?? ROOT_ID) === folderId)
  const enter = ({ id }) => setFolderId(id)

  // A long title would push a wrong password's message under the keyboard.
  const title = refused ? actionStrings.move : moveStrings.title(items)

  return (
    <>
      <Sheet tall title={title} onClose={onClose}>
        <FolderBar folder={folder} onOpen={enter}>
          <IconButton
            icon='folder-plus-outline'
            label={nameStrings.newFolder}
            disabled={!query.data}
            onPress={() => setNaming(true)}
          />
        </FolderBar>
        <View style={styles.list}>
          <FolderList
            key={folderId}
            query={query}
            items={choices}
            renderItem={({ item }) => <ItemRow item={item} onPress={enter} />}
            empty={<EmptyState icon='folder-open-outline' title={moveStrings.noFolders} />}
            onFolderDeleted={() => setFolderId(ROOT_ID)}
          />
        </View>
        {!refused && (
          <Form>
            <Button
              label={moveStrings.here}
              disabled={alreadyHere || !query.data}
              onPress={() => onChoose(folderId)}
            />
          </Form>
        )}
      </Sheet>
      {naming && <NewFolderSheet parentId={folderId} onMade={enter} onClose={() => setNaming(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 }
})
