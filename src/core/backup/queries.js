// The phone's own gallery, as queries for the screens that list it. Neither is kept once its
// screen closes.

import { pagedQuery } from '#core/queries/paged-query.js'

const ASSETS_PER_PAGE = 400
const UNKEPT = { meta: { persist: false }, gcTime: 0 }

export function albumsQuery ({ gallery }) {
  return {
    ...UNKEPT,
    queryKey: ['gallery', 'albums'],
    queryFn: async () => ({ items: await gallery.albums() })
  }
}

export function assetsQuery ({ gallery }) {
  return pagedQuery({
    ...UNKEPT,
    queryKey: ['gallery', 'assets'],
    async fetchPage ({ cursor }) {
      const page = await gallery.page({ cursor: cursor ?? undefined, limit: ASSETS_PER_PAGE })
      return { items: page.assets, nextCursor: page.nextCursor }
    }
  })
}
