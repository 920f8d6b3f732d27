// The queries behind the bell and the Notifications screen.

import { pagedQuery } from '#core/queries/paged-query.js'

/** Each page also carries `unreadCount`. */
export function notificationsQuery ({ api }) {
  return pagedQuery({ queryKey: ['notifications'], fetchPage: api.notifications.list })
}

// As a query, it is asked again when the person comes back from the phone's settings.
export function notificationsAllowedQuery ({ device }) {
  return {
    queryKey: ['notificationsAllowed'],
    queryFn: () => device.notifications.isAllowed(),
    meta: { persist: false }
  }
}
