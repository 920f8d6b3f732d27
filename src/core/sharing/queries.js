// The queries about shares and the people in them.

import { MINUTE_MS } from '@khizana/common/time.js'

import { pagedQuery } from '#core/queries/paged-query.js'

// What a change to a share makes stale. A listing shows how many people each item is shared with.
export const SHARE_KEYS = [['shares'], ['items']]

export function personQuery ({ api, publicId }) {
  return {
    queryKey: ['person', publicId],
    queryFn: () => api.sharing.person(publicId),
    // Look-ups are limited by the minute, so no event repeats one.
    staleTime: 'static',
    gcTime: MINUTE_MS,
    meta: { persist: false }
  }
}

export function participantsQuery ({ api, itemId }) {
  return pagedQuery({
    queryKey: ['shares', 'participants', itemId],
    fetchPage: ({ cursor }) => api.sharing.participants({ itemId, cursor }),
    meta: { persist: false }
  })
}

export function incomingSharesQuery ({ api }) {
  return pagedQuery({ queryKey: ['shares', 'incoming'], fetchPage: api.sharing.incoming })
}

export function blockedQuery ({ api }) {
  return pagedQuery({ queryKey: ['blocks'], fetchPage: api.sharing.blocked })
}
