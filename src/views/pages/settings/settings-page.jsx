// Settings: who the person is, and the way to storage, security and the account itself.

import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { ROOT_ID } from '#core/files/root-id.js'
import { selectOfflineBytes } from '#core/offline/slice.js'
import { deleteAccountStrings, deviceStrings, signOutStrings } from '#strings/account.js'
import { archiveStrings } from '#strings/archive.js'
import { backupStrings } from '#strings/backup.js'
import { folderLockStrings } from '#strings/folder-locks.js'
import { formatSize } from '#strings/format.js'
import { offlineStrings } from '#strings/offline.js'
import { settingsStrings } from '#strings/settings.js'
import { blockedStrings } from '#strings/sharing.js'
import { tabNames } from '#strings/tabs.js'
import { transferStrings } from '#strings/transfers.js'
import { trashStrings } from '#strings/trash.js'
import { SignOutDialog } from '#views/components/account/sign-out-dialog.jsx'
import { ArchiveSheet } from '#views/components/content/archive-sheet.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { AppLockRow } from '#views/components/locks/app-lock-row.jsx'
import { SectionTitle } from '#views/components/section-title.jsx'
import { useBackupStatusText } from '#views/hooks/use-backup-status-text.js'
import { Page } from '#views/layouts/page.jsx'

import { PlanRow } from './plan-row.jsx'
import { ProfileRows } from './profile-rows.jsx'

export function SettingsPage () {
  return (
    <Page scroll title={tabNames.settings}>
      <ProfileRows />

      <SectionTitle>{settingsStrings.storage}</SectionTitle>
      <StorageRows />

      <SectionTitle>{settingsStrings.security}</SectionTitle>
      <AppLockRow />
      <PageRow title={folderLockStrings.listTitle} to='/settings/locked-folders' />
      <PageRow title={deviceStrings.title} to='/settings/devices' />
      <PageRow title={blockedStrings.title} to='/settings/blocked' />

      <SectionTitle>{settingsStrings.account}</SectionTitle>
      <AccountRows />
    </Page>
  )
}

function StorageRows () {
  const backupStatus = useBackupStatusText()
  const offlineBytes = useSelector(selectOfflineBytes)

  return (
    <>
      <PageRow title={backupStrings.title} detail={backupStatus} to='/backup' />
      <PageRow title={transferStrings.title} to='/transfers' />
      <PageRow title={offlineStrings.title} detail={formatSize(offlineBytes)} to='/settings/offline' />
      <PageRow title={trashStrings.title} detail={trashStrings.keptFor} to='/trash' />
    </>
  )
}

function AccountRows () {
  const [open, setOpen] = useState(null)
  const close = () => setOpen(null)

  return (
    <>
      <PlanRow />
      <ListRow title={archiveStrings.titleOfAll} onPress={() => setOpen('archive')} />
      <ListRow title={signOutStrings.signOut} onPress={() => setOpen('signOut')} />
      <PageRow title={deleteAccountStrings.title} tone='error' to='/settings/delete-account' />

      {open === 'archive' && <ArchiveSheet folder={{ id: ROOT_ID }} onClose={close} />}
      {open === 'signOut' && <SignOutDialog onClose={close} />}
    </>
  )
}

function PageRow ({ to, ...rowProps }) {
  const navigate = useNavigate()

  return <ListRow {...rowProps} chevron onPress={() => navigate(to)} />
}
