// A file or a folder as a row. While `selected` is true or false, the row is a checkbox.

import { memo } from 'react'
import { StyleSheet } from 'react-native'

import { isolate } from '#strings/format.js'
import { itemStrings } from '#strings/items.js'
import { colors, sizes } from '#styles/tokens.js'
import { CheckMark } from '#views/components/check-mark.jsx'
import { Thumbnail } from '#views/components/content/thumbnail.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { useAccount } from '#views/hooks/use-core.js'

import { ItemBadges } from './item-badges.jsx'
import { itemDetail } from './item-detail.js'

export const ItemRow = memo(function ItemRow ({ item, detail, selected, onPress, onActions }) {
  const account = useAccount()
  const selecting = selected !== undefined
  const showActions = onActions && !selecting ? () => onActions(item) : undefined
  const actionsLabel = itemStrings.actionsOf(item.name)

  return (
    <ListRow
      title={isolate(item.name)}
      titleLines={1}
      label={item.name}
      detail={detail ?? itemDetail(item, account)}
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      start={<Thumbnail item={item} size={sizes.thumbnail} />}
      badges={<ItemBadges item={item} />}
      mark={selecting && <CheckMark checked={selected} />}
      end={showActions && (
        <IconButton icon='dots-vertical' tone='secondary' label={actionsLabel} onPress={showActions} />
      )}
      onPress={() => onPress(item)}
      onLongPress={showActions}
      style={selected && styles.selected}
    />
  )
})

const styles = StyleSheet.create({
  selected: { backgroundColor: colors.raised }
})
