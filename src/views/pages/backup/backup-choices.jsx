// The backup's switches and its albums.

import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { albumStrings } from '#strings/albums.js'
import { backupStrings } from '#strings/backup.js'
import { ListRow } from '#views/components/list-row.jsx'
import { SwitchRow } from '#views/components/switch-row.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'

export function BackupChoices () {
  const { backup } = useAccount()
  const navigate = useNavigate()
  const isOn = useSelector((state) => state.backup.isOn)
  const wifiOnly = useSelector((state) => state.backup.wifiOnly)
  const albums = useSelector((state) => state.backup.albums)
  const setOn = useAction({ run: (value) => value ? backup.turnOn() : backup.turnOff() })
  const setWifiOnly = useAction({ run: backup.setWifiOnly })

  return (
    <>
      <SwitchRow
        title={backupStrings.automatic}
        detail={albums ? backupStrings.chosenAlbumsOnly : backupStrings.everything}
        value={isOn}
        onChange={setOn.start}
      />
      <SwitchRow
        title={backupStrings.wifiOnly}
        detail={wifiOnly ? backupStrings.noMobileData : backupStrings.usesMobileData}
        value={wifiOnly}
        onChange={setWifiOnly.start}
      />
      <ListRow
        chevron
        title={albumStrings.title}
        detail={albums ? albumStrings.count(albums.length) : albumStrings.all}
        onPress={() => navigate('/backup/albums')}
      />
    </>
  )
}
