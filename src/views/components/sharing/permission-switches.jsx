// The four permissions of a share. One that cannot be given is disabled, with the reason.

import { PERMISSIONS } from '@khizana/common/permissions.js'
import { StyleSheet } from 'react-native'

import { shareStrings } from '#strings/sharing.js'
import { sizes } from '#styles/tokens.js'
import { SwitchRow } from '#views/components/switch-row.jsx'

export function PermissionSwitches ({ itemType, perms, grantable, onChange }) {
  function whyNot (permission) {
    if (permission === 'upload' && itemType === 'file') return shareStrings.foldersOnly

    return grantable[permission] ? null : shareStrings.notYours
  }

  return PERMISSIONS.map((permission) => (
    <SwitchRow
      key={permission}
      title={shareStrings.permissions[permission]}
      detail={whyNot(permission)}
      disabled={whyNot(permission) !== null}
      value={perms[permission]}
      onChange={(granted) => onChange({ ...perms, [permission]: granted })}
      style={styles.row}
    />
  ))
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch }
})
