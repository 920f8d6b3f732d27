// A file or a folder as a tile of the grid. While `selected` is true or false, it is a checkbox.

import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { isolate } from '#strings/format.js'
import { itemStrings } from '#strings/items.js'
import { radius, sizes, space } from '#styles/tokens.js'
import { CheckMark } from '#views/components/check-mark.jsx'
import { Thumbnail } from '#views/components/content/thumbnail.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useAccount } from '#views/hooks/use-core.js'

import { ItemBadges } from './item-badges.jsx'
import { itemDetail } from './item-detail.js'

export const ItemTile = memo(function ItemTile ({ item, width, selected, onPress, onActions }) {
  const detail = itemDetail(item, useAccount())
  const selecting = selected !== undefined
  const showActions = selecting ? undefined : () => onActions(item)
  const actionsLabel = itemStrings.actionsOf(item.name)

  return (
    <View style={{ width }}>
      <Touchable
        label={item.name}
        accessibilityHint={detail}
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        onPress={() => onPress(item)}
        onLongPress={showActions}
        style={styles.tile}
      >
        <Thumbnail item={item} size={width - 2 * space.sm} />
        <View style={styles.texts}>
          <Text variant='label' numberOfLines={1} ellipsizeMode='middle'>{isolate(item.name)}</Text>
          <View style={styles.details}>
            <ItemBadges item={item} />
            <Text variant='caption' tone='secondary' numberOfLines={1} style={styles.detail}>{detail}</Text>
          </View>
        </View>
        {selecting && <View style={styles.corner}><CheckMark checked={selected} /></View>}
      </Touchable>
      {showActions && (
        <View style={styles.corner}>
          <IconButton icon='dots-vertical' tone='secondary' label={actionsLabel} onPress={showActions} />
        </View>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  tile: { gap: space.xs, padding: space.sm, borderRadius: radius.control },
  texts: { paddingEnd: space.lg + space.xs },
  details: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  detail: { flexShrink: 1 },
  corner: {
    position: 'absolute',
    end: 0,
    bottom: space.sm,
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center'
  }
})
