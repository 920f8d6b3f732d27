// A folder's items as a list or a grid, with the menu of the one that was pressed long.

import { useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'

import { sizes, space } from '#styles/tokens.js'
import { FolderList } from '#views/components/items/folder-list.jsx'
import { ItemActions } from '#views/components/items/item-actions.jsx'
import { ItemRow } from '#views/components/items/item-row.jsx'
import { ItemTile } from '#views/components/items/item-tile.jsx'
import { useOpenItem } from '#views/hooks/use-open-item.js'

const NARROWEST_TILE = 150
const ROOM_FOR_ADD_BUTTON = sizes.row + space.lg

export function FolderItems ({ listing, selection: { items: selected, toggle }, empty }) {
  const { sort, order, grid } = useSelector((state) => state.filesView)
  const openItem = useOpenItem({ query: listing.queryOptions })
  const [actedOn, setActedOn] = useState(null)

  const gridWidth = useWindowDimensions().width - 2 * space.sm
  const columns = grid ? Math.floor(gridWidth / NARROWEST_TILE) : 1
  const selecting = selected.size > 0

  // A relock or a revoke takes the listing away, and the open menu must not go on naming a file.
  if (actedOn && !listing.loaded) setActedOn(null)

  function renderItem ({ item }) {
    const props = {
      item,
      selected: selecting ? selected.has(item.id) : undefined,
      onPress: selecting ? toggle : openItem,
      onActions: setActedOn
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
      {actedOn && (
        <ItemActions key={actedOn.id} item={actedOn} onSelect={toggle} onClose={() => setActedOn(null)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  list: { paddingBottom: ROOM_FOR_ADD_BUTTON },
  grid: { paddingHorizontal: space.sm, paddingTop: space.sm, paddingBottom: ROOM_FOR_ADD_BUTTON }
})
