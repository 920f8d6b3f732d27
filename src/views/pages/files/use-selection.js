// The items that are selected in a folder, as a Map by id. A lock or a revoke ends the selection.

import { useCallback, useState } from 'react'

import { allItems } from '#core/files/all-items.js'
import { useAction } from '#views/hooks/use-action.js'
import { useBackPress } from '#views/hooks/use-back-press.js'
import { useAccount } from '#views/hooks/use-core.js'

export function useSelection ({ folderId, refused }) {
  const { api } = useAccount()
  const [items, setItems] = useState(new Map())
  const clear = () => setItems(new Map())

  if (refused && items.size > 0) clear()

  const toggle = useCallback((item) => setItems((before) => {
    const after = new Map(before)
    if (before.has(item.id)) after.delete(item.id)
    else after.set(item.id, item)

    return after
  }), [])

  // "All" is the whole folder, not only the pages that were scrolled to. It is dropped if the
  // person has left the selection by the time it arrives.
  const { start: selectAll, busy: selectingAll } = useAction({
    run: () => allItems({ api, folderId }),
    onDone (all) {
      setItems((before) => (before.size > 0 ? new Map(all.map((item) => [item.id, item])) : before))
    }
  })

  useBackPress(clear, items.size > 0)

  return { items, toggle, clear, selectAll, selectingAll }
}
