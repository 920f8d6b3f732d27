// Settings: who the person is, and the way to storage, security and the account itself.

import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { ROOT_ID } from '#core/files/root-id.js'
import { selectOfflineBytes } from '#core/offline/slice.js'
import { formatSize } from '#strings/format.js'
import { settingsStrings } from '#strings/settings.js'
import { tabNames } from '#strings/tabs.js'
import { trashStrings } from '#strings/trash.js'
import { PlanRow } from '#views/components/account/plan-row.jsx'
import { SignOutDialog } from '#views/components/account/sign-out-dialog.jsx'
import { ArchiveSheet } from '#views/components/content/archive-sheet.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { AppLockRow } from '#views/components/locks/app-lock-row.jsx'
import { SectionTitle } from '#views/components/section-title.jsx'
import { useBackupStatusText } from '#views/hooks/use-backup-status-text.js'
import { Page } from '#views/layouts/page.jsx'

import { ProfileRows } from './profile-rows.jsx'

export function SettingsPage () {
  return (
    <Page scroll title={tabNames.settings}>
      <ProfileRows />

      <SectionTitle>{settingsStrings.storage}</SectionTitle>
      <StorageRows />

      <SectionTitle>{settingsStrings.security}</SectionTitle>
      <AppLockRow />
      <PageRow title={settingsStrings.lockedFolders} to='/settings/locked-folders' />
      <PageRow title={settingsStrings.devices} to='/settings/devices' />
      <PageRow title={settingsStrings.blocked} to='/settings/blocked' />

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
      <PageRow title={settingsStrings.backup} detail={backupStatus} to='/backup' />
      <PageRow title={settingsStrings.transfers} to='/transfers' />
      <PageRow title={settingsStrings.offlineFiles} detail={formatSize(offlineBytes)} to='/settings/offline' />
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
      <ListRow title={settingsStrings.downloadAll} onPress={() => setOpen('archive')} />
      <ListRow title={settingsStrings.signOut} onPress={() => setOpen('signOut')} />
      <PageRow title={settingsStrings.deleteAccount} tone='error' to='/settings/delete-account' />

      {open === 'archive' && <ArchiveSheet folder={{ id: ROOT_ID }} onClose={close} />}
      {open === 'signOut' && <SignOutDialog onClose={close} />}
    </>
  )
}

function PageRow ({ to, ...rowProps }) {
  const navigate = useNavigate()

  return <ListRow {...rowProps} chevron onPress={() => navigate(to)} />
}
