// A month's name above its photos. It stays at the top while they scroll, and leads to the other months.

import { StyleSheet } from 'react-native'

import { formatMonth } from '#strings/dates.js'
import { photosStrings } from '#strings/photos.js'
import { colors, sizes, space } from '#styles/tokens.js'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'

export function MonthHeading ({ month, onPress }) {
  return (
    <Touchable label={photosStrings.jumpFrom(month)} onPress={() => onPress(month)} style={styles.heading}>
      <Text strong variant='label' tone='secondary'>{formatMonth(month)}</Text>
      <Icon name='chevron-down' size={sizes.smallIcon} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    backgroundColor: colors.surface
  }
})
