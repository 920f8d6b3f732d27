// The calls about who shares what with whom.

import { MAX_PAGE_SIZE } from '@khizana/common/limits.js'

import { inBatches } from '#core/batches.js'

export function sharingCalls ({ request }) {
  // Of these files and folders, the ones that the phone may no longer keep a copy of.
  async function withdrawn (itemIds) {
    const found = []
    for (const ids of inBatches(itemIds, MAX_PAGE_SIZE)) {
      const answer = await request({ method: 'POST', path: '/items/withdrawn', body: { ids } })
      found.push(...answer.ids)
    }

    return found
  }

  return {
    person: (publicId) => request({ path: `/users/by-id/${publicId}` }),
    share: ({ item, publicId, perms }) => request({
      method: 'POST',
      path: '/shares',
      body: { itemType: item.type, itemId: item.id, publicId, perms }
    }),
    participants: ({ itemId, cursor }) => request({ path: '/shares', query: { itemId, cursor } }),
    incoming: ({ cursor }) => request({ path: '/shares/incoming', query: { cursor } }),
    edit: ({ shareId, perms }) => request({ method: 'PATCH', path: `/shares/${shareId}`, body: { perms } }),
    revoke: (shareId) => request({ method: 'DELETE', path: `/shares/${shareId}` }),
    leave: ({ shareId, block }) =>
      request({ method: 'POST', path: `/shares/${shareId}/leave`, body: { block } }),
    blocked: ({ cursor }) => request({ path: '/blocks', query: { cursor } }),
    unblock: (publicId) => request({ method: 'DELETE', path: `/blocks/${publicId}` }),
    withdrawn
  }
}
