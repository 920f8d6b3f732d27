// The queries for an owner's public links.

import { SECOND_MS } from '@khizana/common/time.js'

import { pagedQuery, recordsOf } from '#core/queries/paged-query.js'

// The socket says when a link is ready, but some networks let no socket through.
function whilePreparing (query) {
  return recordsOf(query.state.data).some((link) => link.status === 'preparing') && 5 * SECOND_MS
}

export function linksQuery ({ api }) {
  return pagedQuery({ queryKey: ['links'], fetchPage: api.links.list, refetchInterval: whilePreparing })
}

/** Its data is a list of the file's one link, or an empty list. */
export function linkOfFileQuery ({ api, fileId }) {
  return {
    queryKey: ['links', fileId],
    queryFn: ({ signal }) => api.links.list({ fileId, signal }),
    refetchInterval: whilePreparing,
    meta: { persist: false }
  }
}
