// A folder's items as a list or a grid, with the menu of the one that was pressed long.

import { StyleSheet, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'

import { sizes, space } from '#styles/tokens.js'
import { FolderList } from '#views/components/items/folder-list.jsx'
import { ItemActions } from '#views/components/items/item-actions.jsx'
import { ItemRow } from '#views/components/items/item-row.jsx'
import { ItemTile } from '#views/components/items/item-tile.jsx'
import { useChosen } from '#views/hooks/use-chosen.js'
import { useOpenItem } from '#views/hooks/use-open-item.js'

const NARROWEST_TILE = 150
const ROOM_FOR_ADD_BUTTON = sizes.row + space.lg

export function FolderItems ({ listing, selection: { items: selected, toggle }, empty }) {
  const { sort, order, grid } = useSelector((state) => state.filesView)
  const openItem = useOpenItem({ query: listing.queryOptions })
  const { chosen, choose, letGo } = useChosen(listing.query)

  const gridWidth = useWindowDimensions().width - 2 * space.sm
  const columns = grid ? Math.floor(gridWidth / NARROWEST_TILE) : 1
  const selecting = selected.size > 0

  function renderItem ({ item }) {
    const props = {
      item,
      selected: selecting ? selected.has(item.id) : undefined,
      onPress: selecting ? toggle : openItem,
      onActions: choose
    }

    return grid ? <ItemTile {...props} width={gridWidth / columns} /> : <ItemRow {...props} />
  }

  return (
    <>
      <FolderList
        key={`${sort}-${order}-${columns}`}
        query={listing.query}
        items={listing.items}
        renderItem={renderItem}
        numColumns={columns}
        contentContainerStyle={grid ? styles.grid : styles.list}
        empty={empty}
      />
      {chosen && <ItemActions key={chosen.id} item={chosen} onSelect={toggle} onClose={letGo} />}
    </>
  )
}

const styles = StyleSheet.create({
  list: { paddingBottom: ROOM_FOR_ADD_BUTTON },
  grid: { paddingHorizontal: space.sm, paddingTop: space.sm, paddingBottom: ROOM_FOR_ADD_BUTTON }
})
