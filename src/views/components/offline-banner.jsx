// Says, for as long as it is so, that the phone has no connection.

import { StyleSheet, View } from 'react-native'

import { common } from '#strings/common.js'
import { colors, sizes, space } from '#styles/tokens.js'
import { useOnline } from '#views/hooks/use-online.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

export function OfflineBanner () {
  if (useOnline()) return null

  return (
    <View style={styles.banner}>
      <Icon name='wifi-off' size={sizes.smallIcon} tone='text' />
      <Text role='alert' variant='caption' style={styles.text}>{common.offlineBanner}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.hairline
  },
  text: { flex: 1 }
})
