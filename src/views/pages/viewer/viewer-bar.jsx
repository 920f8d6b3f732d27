// The Viewer's foot: its main actions, between arrows that do what a swipe does.

import { StyleSheet, View } from 'react-native'

import { actionStrings } from '#strings/item-actions.js'
import { viewerStrings } from '#strings/viewer.js'
import { colors, sizes, space } from '#styles/tokens.js'
import { IconButton } from '#views/components/icon-button.jsx'
import { Icon } from '#views/components/icon.jsx'
import { Framed, Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useKeyboardShown } from '#views/hooks/use-keyboard-shown.js'
import { useOnline } from '#views/hooks/use-online.js'

/** `onChoose` is given 'export', 'details' or 'delete'. */
export function ViewerBar ({ file, neighbours: { files, index }, onShow, onChoose }) {
  const online = useOnline()
  const typing = useKeyboardShown()
  if (typing) return null

  function arrow ({ icon, label, to }) {
    if (files.length === 1) return null

    return <IconButton icon={icon} label={label} disabled={!to} onPress={() => onShow(to)} />
  }

  return (
    <View style={styles.bar}>
      {arrow({ icon: 'chevron-right', label: viewerStrings.previous, to: files[index - 1] })}
      <Action icon='tray-arrow-down' label={actionStrings.export} onPress={() => onChoose('export')} />
      <Action icon='information-outline' label={viewerStrings.details} onPress={() => onChoose('details')} />
      {file.can.delete && (
        <Action
          icon='trash-can-outline'
          label={actionStrings.delete}
          disabled={!online}
          onPress={() => onChoose('delete')}
        />
      )}
      {arrow({ icon: 'chevron-left', label: viewerStrings.next, to: files[index + 1] })}
    </View>
  )
}

function Action ({ icon, label, disabled, onPress }) {
  return (
    <Touchable label={label} disabled={disabled} onPress={onPress} style={styles.action}>
      <Icon name={icon} tone='text' />
      <Framed value>
        <Text variant='caption' tone='secondary'>{label}</Text>
      </Framed>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.hairline
  },
  action: { flexGrow: 1, minWidth: sizes.touch, minHeight: sizes.row, alignItems: 'center', justifyContent: 'center' }
})
