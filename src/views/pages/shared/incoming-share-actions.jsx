// The menu of a share that this person received: its item's actions, then leaving and blocking.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { itemStrings } from '#strings/items.js'
import { blockStrings, leaveStrings, permissionsText, sharedStrings } from '#strings/sharing.js'
import { colors, sizes, space } from '#styles/tokens.js'
import { ItemActions } from '#views/components/items/item-actions.jsx'
import { MenuRow } from '#views/components/menu-row.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useOnline } from '#views/hooks/use-online.js'

import { LeaveDialog } from './leave-dialog.jsx'

export function IncomingShareActions ({ share, onClose }) {
  const [chosen, setChosen] = useState(null)
  if (chosen) return <LeaveDialog share={share} block={chosen === 'block'} onClose={onClose} />

  const rows = <ShareRows share={share} onChoose={setChosen} />
  if (!share.item.underLock) return <ItemActions item={share.item} onClose={onClose}>{rows}</ItemActions>

  return <Sheet title={itemStrings.underLock[share.itemType]} onClose={onClose}>{rows}</Sheet>
}

function ShareRows ({ share, onChoose }) {
  const online = useOnline()

  return (
    <View style={styles.rows}>
      <MenuRow icon='key-outline' title={sharedStrings.myPermissions} detail={permissionsText(share.perms)} />
      <MenuRow
        icon='account-minus-outline'
        tone='error'
        title={leaveStrings.action}
        disabled={!online}
        onPress={() => onChoose('leave')}
      />
      <MenuRow
        icon='account-cancel-outline'
        tone='error'
        title={blockStrings(share.grantedByName).action}
        disabled={!online}
        onPress={() => onChoose('block')}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  rows: { paddingTop: space.xs, borderTopWidth: sizes.hairline, borderTopColor: colors.hairline }
})
