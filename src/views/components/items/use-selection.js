// The items that are selected in a list, as a Map by id. Given the list's `query`, the selection
// follows what others do to its items. A lock or a revoke ends it.

import { useCallback, useState } from 'react'

import { recordsOf } from '#core/queries/paged-query.js'
import { useAction } from '#views/hooks/use-action.js'
import { useBackPress } from '#views/hooks/use-back-press.js'

export function useSelection ({ query, refused } = {}) {
  const [items, setItems] = useState(new Map())
  const [followedData, setFollowedData] = useState(query?.data)
  const clear = () => setItems(new Map())
  const toggle = useCallback((item) => setItems((before) => withToggled(before, item)), [])

  if (refused && items.size > 0) clear()
  if (query?.data && query.data !== followedData && items.size > 0) {
    setFollowedData(query.data)
    setItems(asListedNow(items, query))
  }

  // `addFetched(fetchItems)` reaches past the pages that were scrolled to. What it fetches is
  // dropped if the person has left the selection by then.
  const { start: addFetched, busy: fetching } = useAction({
    run: (fetchItems) => fetchItems(),
    onDone (fetched) {
      const entries = fetched.map((item) => [item.id, item])
      setItems((before) => (before.size > 0 ? new Map([...before, ...entries]) : before))
    }
  })

  useBackPress(clear, items.size > 0)

  return { items, toggle, clear, addFetched, fetching }
}

function asListedNow (selected, { data, hasNextPage }) {
  // One that is missing may still be on a page that is not loaded.
  const after = new Map(hasNextPage ? selected : [])
  for (const item of recordsOf(data)) {
    if (selected.has(item.id)) after.set(item.id, item)
  }

  return after
}

export function withToggled (selected, item) {
  const after = new Map(selected)
  if (selected.has(item.id)) after.delete(item.id)
  else after.set(item.id, item)

  return after
}
