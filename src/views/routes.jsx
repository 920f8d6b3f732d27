// Every page of a signed-in account, by its address.

import { memo } from 'react'
import { Route, Routes } from 'react-router-native'

import { Tabbed } from './layouts/tabbed.jsx'
import { AlbumsPage } from './pages/albums/albums-page.jsx'
import { BackupPage } from './pages/backup/backup-page.jsx'
import { BlockedPage } from './pages/blocked/blocked-page.jsx'
import { DeleteAccountPage } from './pages/delete-account/delete-account-page.jsx'
import { DevicesPage } from './pages/devices/devices-page.jsx'
import { FilesPage } from './pages/files/files-page.jsx'
import { LockedFoldersPage } from './pages/locked-folders/locked-folders-page.jsx'
import { MediaPickerPage } from './pages/media-picker/media-picker-page.jsx'
import { NotificationsPage } from './pages/notifications/notifications-page.jsx'
import { OfflineFilesPage } from './pages/offline-files/offline-files-page.jsx'
import { PhotosPage } from './pages/photos/photos-page.jsx'
import { QrGeneratePage } from './pages/qr-generate/qr-generate-page.jsx'
import { QrScanPage } from './pages/qr-scan/qr-scan-page.jsx'
import { SearchPage } from './pages/search/search-page.jsx'
import { SettingsPage } from './pages/settings/settings-page.jsx'
import { SharedPage } from './pages/shared/shared-page.jsx'
import { ShortenPage } from './pages/shorten/shorten-page.jsx'
import { ToolsPage } from './pages/tools/tools-page.jsx'
import { TransfersPage } from './pages/transfers/transfers-page.jsx'
import { TrashPage } from './pages/trash/trash-page.jsx'
import { ViewerPage } from './pages/viewer/viewer-page.jsx'

export const AppRoutes = memo(function AppRoutes ({ location }) {
  return (
    <Routes location={location}>
      <Route Component={Tabbed}>
        <Route path='/files' Component={FilesPage} />
        <Route path='/folders/:folderId' Component={FilesPage} />
        <Route path='/photos' Component={PhotosPage} />
        <Route path='/shared' Component={SharedPage} />
        <Route path='/tools' Component={ToolsPage} />
        <Route path='/settings' Component={SettingsPage} />
      </Route>

      <Route path='/view/:fileId' Component={ViewerPage} />
      <Route path='/search' Component={SearchPage} />
      <Route path='/trash' Component={TrashPage} />
      <Route path='/notifications' Component={NotificationsPage} />

      <Route path='/backup' Component={BackupPage} />
      <Route path='/backup/albums' Component={AlbumsPage} />
      <Route path='/transfers' Component={TransfersPage} />
      <Route path='/pick-media/:folderId' Component={MediaPickerPage} />

      <Route path='/tools/shorten' Component={ShortenPage} />
      <Route path='/tools/scan' Component={QrScanPage} />
      <Route path='/tools/generate' Component={QrGeneratePage} />

      <Route path='/settings/offline' Component={OfflineFilesPage} />
      <Route path='/settings/devices' Component={DevicesPage} />
      <Route path='/settings/locked-folders' Component={LockedFoldersPage} />
      <Route path='/settings/blocked' Component={BlockedPage} />
      <Route path='/settings/delete-account' Component={DeleteAccountPage} />
    </Routes>
  )
})
