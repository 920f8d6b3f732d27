// A folder that is kept offline, as `{ folder, items }` from the phone's own records, or null. It
// stands in for a listing that the server cannot give now.

import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { useAccount } from './use-core.js'

export function useKeptListing ({ folderId, sort, order, enabled }) {
  const { offline } = useAccount()
  const kept = useSelector((state) => enabled && state.offline.kept)

  return useMemo(() => {
    return kept ? offline.listing({ folderId, sort, order }) : null
  }, [offline, kept, folderId, sort, order])
}
