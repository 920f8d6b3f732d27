// The phones that are signed in to this account.

import { pagedQuery } from '#core/queries/paged-query.js'

export function devicesQuery ({ api }) {
  return pagedQuery({ queryKey: ['devices'], fetchPage: api.account.devices })
}
