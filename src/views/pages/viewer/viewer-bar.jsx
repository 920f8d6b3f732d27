// The Viewer's foot: its two main actions, between arrows that do what a swipe does.

import { StyleSheet, View } from 'react-native'

import { viewerStrings } from '#strings/viewer.js'
import { colors, sizes, space } from '#styles/tokens.js'
import { IconButton } from '#views/components/icon-button.jsx'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'

export function ViewerBar ({ neighbours: { files, index }, onShow, onOpenSheet }) {
  function arrow ({ icon, label, file }) {
    if (files.length === 1) return null

    return <IconButton icon={icon} label={label} disabled={!file} onPress={() => onShow(file)} />
  }

  return (
    <View style={styles.bar}>
      {arrow({ icon: 'chevron-right', label: viewerStrings.previous, file: files[index - 1] })}
      <Action icon='tray-arrow-down' label={viewerStrings.saveOrSend} onPress={() => onOpenSheet('export')} />
      <Action icon='information-outline' label={viewerStrings.details} onPress={() => onOpenSheet('details')} />
      {arrow({ icon: 'chevron-left', label: viewerStrings.next, file: files[index + 1] })}
    </View>
  )
}

function Action ({ icon, label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} tone='text' />
      <Text variant='caption' tone='secondary' align='center'>{label}</Text>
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
  action: { flex: 1, minHeight: sizes.row, alignItems: 'center', justifyContent: 'center' }
})
