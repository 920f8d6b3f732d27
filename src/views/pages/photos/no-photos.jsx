// The Photos tab before its first photo. It points to the backup unless that is on already.

import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { photosStrings } from '#strings/photos.js'
import { Button } from '#views/components/button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'

import { WaitingPhotos } from './waiting-photos.jsx'

const ICON = 'image-multiple-outline'

export function NoPhotos () {
  const navigate = useNavigate()
  const backupIsOn = useSelector((state) => state.backup.isOn)

  if (backupIsOn) {
    return (
      <>
        <WaitingPhotos />
        <EmptyState icon={ICON} title={photosStrings.backingUpTitle} hint={photosStrings.backingUpHint} />
      </>
    )
  }

  return (
    <EmptyState icon={ICON} title={photosStrings.emptyTitle} hint={photosStrings.emptyHint}>
      <Button label={photosStrings.startBackup} onPress={() => navigate('/backup')} />
    </EmptyState>
  )
}
