// The record of a paged list whose menu is open. It follows what others do to the record meanwhile,
// and is let go once the record has left the list, or a lock or a revoke has taken the list away.

import { useState } from 'react'

import { recordsOf } from '#core/queries/paged-query.js'

export function useChosen (query) {
  const [chosen, choose] = useState(null)
  const listed = chosen && recordsOf(query.data).find(({ id }) => id === chosen.id)

  // New arrivals may only have pushed it past the pages that are loaded.
  if (chosen && !listed && !query.hasNextPage) choose(null)

  return { chosen: listed ?? chosen, choose, letGo: () => choose(null) }
}
