// What the phone itself knows of a folder that the server cannot list now.

import { useEffect, useMemo, useState } from 'react'
import { useSelector } from 'react-redux'

import { sortItems } from '#core/offline/kept-listing.js'
import { recordsOf } from '#core/queries/paged-query.js'
import { reportUnexpected } from '#core/report-unexpected.js'
import { useAccount } from '#views/hooks/use-core.js'

/** A folder that is kept offline, as `{ folder, items }`, or null. */
export function useKeptListing ({ folderId, sort, order, enabled }) {
  const { offline } = useAccount()
  const kept = useSelector((state) => enabled && state.offline.kept)

  return useMemo(() => {
    return kept ? offline.listing({ folderId, sort, order }) : null
  }, [offline, kept, folderId, sort, order])
}

/** A folder as it was last browsed in any order, sorted anew as `{ items }`, or null. */
export function useResortedListing ({ folderId, sort, order, enabled }) {
  const { device, savedQueries } = useAccount()
  const [saved, setSaved] = useState(null)

  if (saved && !enabled) setSaved(null)

  useEffect(() => {
    if (enabled) savedQueries.latest(['items', folderId]).then(setSaved, reportUnexpected(device))
  }, [device, savedQueries, folderId, enabled])

  return useMemo(() => saved && { items: sortItems(recordsOf(saved), { sort, order }) }, [saved, sort, order])
}
