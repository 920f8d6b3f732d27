// The four permissions of a share. One that cannot be given cannot be turned on, and says why.

import { PERMISSIONS } from '@khizana/common/permissions.js'
import { StyleSheet } from 'react-native'

import { shareStrings } from '#strings/sharing.js'
import { sizes } from '#styles/tokens.js'
import { SwitchRow } from '#views/components/switch-row.jsx'

/**
 * `granterName` is given for a share that someone else made. `onChange` gets the one permission
 * that was switched, such as `{ upload: true }`.
 */
export function PermissionSwitches ({ itemType, perms, grantable, granterName, onChange }) {
  function whyNot (permission) {
    if (permission === 'upload' && itemType === 'file') return shareStrings.foldersOnly

    return granterName ? shareStrings.notTheirs(granterName) : shareStrings.notYours
  }

  return PERMISSIONS.map((permission) => (
    <SwitchRow
      key={permission}
      title={shareStrings.permissions[permission]}
      detail={grantable[permission] ? null : whyNot(permission)}
      disabled={!grantable[permission] && !perms[permission]}
      value={perms[permission]}
      onChange={(granted) => onChange({ [permission]: granted })}
      style={styles.row}
    />
  ))
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch }
})
