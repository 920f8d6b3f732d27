// Files: the top of the account, one of its folders, or a folder that someone shared.

import { useState } from 'react'
import { useNavigate, useParams } from 'react-router-native'

import { allItems } from '#core/files/all-items.js'
import { ROOT_ID } from '#core/files/root-id.js'
import { isRefusal } from '#core/queries/query-client.js'
import { filesStrings } from '#strings/files.js'
import { searchStrings } from '#strings/search.js'
import { tabNames } from '#strings/tabs.js'
import { Button } from '#views/components/button.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { NewFolderSheet } from '#views/components/items/name-sheets.jsx'
import { selectionFrame } from '#views/components/items/selection-frame.jsx'
import { useSelection } from '#views/components/items/use-selection.js'
import { NotificationBell } from '#views/components/notification-bell.jsx'
import { useAccount } from '#views/hooks/use-core.js'
import { useOnline } from '#views/hooks/use-online.js'
import { useStandingError } from '#views/hooks/use-standing-error.js'
import { Page } from '#views/layouts/page.jsx'

import { AddButton } from './add-button.jsx'
import { AddSheet } from './add-sheet.jsx'
import { EmptyFolder } from './empty-folder.jsx'
import { FilesToolbar } from './files-toolbar.jsx'
import { FolderItems } from './folder-items.jsx'
import { StorageBar } from './storage-bar.jsx'
import { useListing } from './use-listing.js'

export function FilesPage () {
  const { folderId = ROOT_ID } = useParams()
  const online = useOnline()
  const listing = useListing(folderId)
  const refused = isRefusal(useStandingError(listing.query))
  const selection = useSelection({ query: listing.query, refused })
  const [sheet, setSheet] = useState(null)

  const { folder, items, loaded } = listing
  const isTop = folderId === ROOT_ID
  const someoneElses = folder && !folder.can.own
  const nothingYet = isTop && loaded && items.length === 0
  const canAdd = online && loaded && Boolean(folder?.can.upload)
  const selecting = loaded && selection.items.size > 0
  const closeSheet = () => setSheet(null)

  if (sheet === 'add' && !canAdd) closeSheet()

  const frame = selecting
    ? { ...selectionFrame(selection), actions: <SelectAllButton folderId={folderId} selection={selection} /> }
    : { title: tabNames.files, back: !isTop, actions: <TitleActions /> }

  const empty = (
    <EmptyFolder canAdd={canAdd} onUpload={() => setSheet('add')} onNewFolder={() => setSheet('newFolder')} />
  )

  return (
    <Page {...frame}>
      {!refused && !someoneElses && <StorageBar />}
      {!refused && !nothingYet && <FilesToolbar folder={folder} />}
      <FolderItems listing={listing} selection={selection} empty={empty} />

      {canAdd && items.length > 0 && !selecting && <AddButton onPress={() => setSheet('add')} />}
      {sheet === 'add' && (
        <AddSheet folderId={folderId} onNewFolder={() => setSheet('newFolder')} onClose={closeSheet} />
      )}
      {sheet === 'newFolder' && <NewFolderSheet parentId={folderId} onClose={closeSheet} />}
    </Page>
  )
}

function SelectAllButton ({ folderId, selection }) {
  const { api } = useAccount()
  const selectAll = () => selection.addFetched(() => allItems({ api, folderId }))

  return <Button kind='text' label={filesStrings.selectAll} busy={selection.fetching} onPress={selectAll} />
}

function TitleActions () {
  const navigate = useNavigate()

  return (
    <>
      <IconButton icon='magnify' label={searchStrings.title} onPress={() => navigate('/search')} />
      <NotificationBell />
    </>
  )
}
