// The items that are selected in a list, as a Map by id. A lock or a revoke ends the selection.

import { useCallback, useState } from 'react'

import { useAction } from '#views/hooks/use-action.js'
import { useBackPress } from '#views/hooks/use-back-press.js'

export function useSelection ({ refused } = {}) {
  const [items, setItems] = useState(new Map())
  const clear = () => setItems(new Map())
  const toggle = useCallback((item) => setItems((before) => withToggled(before, item)), [])

  if (refused && items.size > 0) clear()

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

export function withToggled (selected, item) {
  const after = new Map(selected)
  if (selected.has(item.id)) after.delete(item.id)
  else after.set(item.id, item)

  return after
}
