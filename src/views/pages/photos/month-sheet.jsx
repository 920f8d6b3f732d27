// Jumps through the years: every month of the timeline is two taps away.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { formatMonth, MONTHS } from '#strings/dates.js'
import { formatNumber, twoDigits } from '#strings/format.js'
import { photosStrings } from '#strings/photos.js'
import { colors, radius, sizes, space } from '#styles/tokens.js'
import { Sheet } from '#views/components/sheet.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'

const yearOf = (month) => month.split('-')[0]

/** `months` are `{ month, count }`, newest first. It opens on the year of `openAt`. */
export function MonthSheet ({ months, openAt, onChoose, onClose }) {
  const [openYear, setOpenYear] = useState(yearOf(openAt))
  const years = [...new Set(months.map(({ month }) => yearOf(month)))]
  const counts = new Map(months.map(({ month, count }) => [month, count]))

  return (
    <Sheet title={photosStrings.jump} onClose={onClose}>
      <View role='tablist' style={[styles.grid, styles.years]}>
        {years.map((year) => (
          <Year key={year} year={year} isOpen={year === openYear} onPress={() => setOpenYear(year)} />
        ))}
      </View>
      <View style={styles.grid}>
        {MONTHS.map((name, index) => {
          const month = `${openYear}-${twoDigits(index + 1)}`

          return <Month key={month} month={month} name={name} count={counts.get(month)} onChoose={onChoose} />
        })}
      </View>
    </Sheet>
  )
}

function Year ({ year, isOpen, onPress }) {
  return (
    <Touchable
      role='tab'
      label={year}
      aria-selected={isOpen}
      onPress={onPress}
      style={[styles.cell, styles.year, isOpen && styles.openYear]}
    >
      <Text strong={isOpen} tone={isOpen ? 'onAccent' : 'text'}>{year}</Text>
    </Touchable>
  )
}

function Month ({ month, name, count = 0, onChoose }) {
  return (
    <Touchable
      label={formatMonth(month)}
      disabled={count === 0}
      onPress={() => onChoose(month)}
      style={[styles.cell, styles.month]}
    >
      <Text>{name}</Text>
      {count > 0 && <Text variant='caption' tone='secondary'>{formatNumber(count)}</Text>}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.md, paddingVertical: space.sm },
  years: { borderBottomWidth: sizes.hairline, borderBottomColor: colors.hairline },
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control, overflow: 'hidden' },
  year: { minWidth: '20%', minHeight: sizes.touch, paddingHorizontal: space.sm },
  openYear: { backgroundColor: colors.accent },
  month: { flexGrow: 1, minWidth: '33%', minHeight: sizes.row, paddingHorizontal: space.xs }
})
