// The Photos tab before its first photo. It points to the backup unless that is at work already.

import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { photosStrings } from '#strings/photos.js'
import { isSetUp } from '#views/components/backup/phases.js'
import { Button } from '#views/components/button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'

import { WaitingPhotos } from './waiting-photos.jsx'

const ICON = 'image-multiple-outline'

export function NoPhotos () {
  const navigate = useNavigate()
  const backupIsSetUp = useSelector((state) => isSetUp(state.backup.phase))

  if (backupIsSetUp) {
    return (
      <>
        <WaitingPhotos />
        <EmptyState icon={ICON} title={photosStrings.emptyTitle} hint={photosStrings.backingUpHint} />
      </>
    )
  }

  return (
    <EmptyState icon={ICON} title={photosStrings.emptyTitle} hint={photosStrings.emptyHint}>
      <Button label={photosStrings.startBackup} onPress={() => navigate('/backup')} />
    </EmptyState>
  )
}
