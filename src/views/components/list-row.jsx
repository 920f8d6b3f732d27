// One row of a list or a sheet. `end` holds controls of its own, outside the row's press.

import { StyleSheet, View } from 'react-native'

import { colors, sizes, space } from '#styles/tokens.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

// Buttons that would leave less than this, as they do with large text, go on a line of their own.
const LEAST_SHARE_FOR_TEXTS = '56%'

/** `badges` stand before the detail, and `mark` after the texts, inside the row's press. */
export function ListRow ({
  title, detail, detailTone = 'secondary', tone, icon, start, badges, mark, chevron, end,
  divider = true, titleLines = 2, style, ...touchableProps
}) {
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone} /> : start}
      <View style={styles.texts}>
        <Text tone={tone} numberOfLines={titleLines} ellipsizeMode={titleLines === 1 ? 'middle' : 'tail'}>
          {title}
        </Text>
        {Boolean(detail) && (
          <View style={styles.details}>
            {badges}
            <Text variant='caption' tone={detailTone} style={styles.detail}>{detail}</Text>
          </View>
        )}
      </View>
      {chevron ? <Icon name='forward' /> : mark}
    </>
  )
  const spoken = { label: title, accessibilityHint: detail || undefined }
  const mainStyle = [styles.main, end && styles.beforeEnd]

  return (
    <View style={[styles.row, end && styles.wrapping, divider && styles.divider, style]}>
      {touchableProps.onPress
        ? <Touchable {...spoken} {...touchableProps} style={mainStyle}>{content}</Touchable>
        : <View style={mainStyle}>{content}</View>}
      {end && <View style={styles.end}>{end}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap', alignContent: 'stretch', justifyContent: 'flex-end' },
  divider: { borderBottomWidth: sizes.hairline, borderBottomColor: colors.hairline },
  main: {
    flexGrow: 1,
    flexBasis: LEAST_SHARE_FOR_TEXTS,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    paddingVertical: space.sm - sizes.hairline,
    paddingStart: space.md,
    paddingEnd: space.md
  },
  beforeEnd: { paddingEnd: space.xs },
  texts: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  detail: { flexShrink: 1 },
  end: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs }
})
