// Switches between the parts of one page.

import { StyleSheet, View } from 'react-native'

import { colors, sizes } from '#styles/tokens.js'

import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

export function Segments ({ options, value, onChange }) {
  return (
    <View role='tablist' style={styles.segments}>
      {options.map((option) => {
        const selected = option.value === value

        return (
          <Touchable
            key={option.value}
            role='tab'
            label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant='label' align='center' strong={selected} tone={selected ? 'text' : 'secondary'}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', borderBottomWidth: sizes.hairline, borderBottomColor: colors.hairline },
  segment: {
    flex: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    borderBottomWidth: 2 * sizes.hairline,
    borderBottomColor: colors.transparent
  },
  selected: { borderBottomColor: colors.accent }
})
