// A button that shows only an icon, and a count on it where there is one.

import { StyleSheet, View } from 'react-native'

import { isolateLtr } from '#strings/format.js'
import { colors, sizes, space } from '#styles/tokens.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const LARGEST_BADGE = 99
const BADGE_SIZE = 18

export function IconButton ({ icon, label, onPress, tone = 'text', disabled, badge }) {
  return (
    <Touchable label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} tone={tone} />
      {badge > 0 && (
        <View style={styles.badge}>
          <Text strong variant='caption' tone='onAccent' allowFontScaling={false} style={styles.count}>
            {badge > LARGEST_BADGE ? isolateLtr(`${LARGEST_BADGE}+`) : badge}
          </Text>
        </View>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: space.xs,
    start: space.xs,
    minWidth: BADGE_SIZE,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.accent
  },
  count: { lineHeight: BADGE_SIZE }
})
