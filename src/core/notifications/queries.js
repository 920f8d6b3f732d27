// The list of notifications. Each page also carries `unreadCount`, for the bell.

import { pagedQuery } from '#core/queries/paged-query.js'

export function notificationsQuery ({ api }) {
  return pagedQuery({ queryKey: ['notifications'], fetchPage: api.notifications.list })
}
