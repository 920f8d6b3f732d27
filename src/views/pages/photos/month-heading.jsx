// A month's name above its photos. It stays at the top while they scroll, and leads to the other months.

import { StyleSheet, View } from 'react-native'

import { formatMonth } from '#strings/dates.js'
import { photosStrings } from '#strings/photos.js'
import { colors, sizes, space } from '#styles/tokens.js'
import { Button } from '#views/components/button.jsx'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'

/** With `onSelect`, it offers to select the whole month. */
export function MonthHeading ({ month, busy, onPress, onSelect }) {
  return (
    <View style={styles.heading}>
      <Touchable label={photosStrings.jumpFrom(month)} onPress={() => onPress(month)} style={styles.name}>
        <Text strong variant='label' tone='secondary'>{formatMonth(month)}</Text>
        <Icon name='chevron-down' size={sizes.smallIcon} />
      </Touchable>
      {onSelect && (
        <Button
          kind='text'
          label={photosStrings.selectMonth}
          accessibilityLabel={photosStrings.selectAllOf(month)}
          busy={busy}
          onPress={() => onSelect(month)}
          style={styles.select}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', backgroundColor: colors.surface },
  name: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md
  },
  select: { marginEnd: space.sm }
})
