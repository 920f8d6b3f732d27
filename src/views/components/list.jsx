// A list that mounts only the rows that are on screen.

import { FlashList } from '@shopify/flash-list'

// Left on, the list would hold its first row in place and hide new rows above the top.
const NO_ANCHOR = { disabled: true }

const idOf = (item) => item.id

export function List (listProps) {
  return <FlashList keyExtractor={idOf} maintainVisibleContentPosition={NO_ANCHOR} {...listProps} />
}
