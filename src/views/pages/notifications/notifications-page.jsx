// The shares that this person has received, newest first. A tap opens the shared item.

import { useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { notificationsAllowedQuery, notificationsQuery } from '#core/notifications/queries.js'
import { common } from '#strings/common.js'
import { notificationStrings } from '#strings/notifications.js'
import { EmptyState } from '#views/components/empty-state.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { Notice } from '#views/components/notice.jsx'
import { PagedList } from '#views/components/paged-list.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount, useDevice } from '#views/hooks/use-core.js'
import { useOnline } from '#views/hooks/use-online.js'
import { useOpenItem } from '#views/hooks/use-open-item.js'
import { Page } from '#views/layouts/page.jsx'

import { NotificationRow } from './notification-row.jsx'

export function NotificationsPage () {
  const { api, notifications } = useAccount()
  const online = useOnline()
  const openItem = useOpenItem()
  const query = useInfiniteQuery(notificationsQuery({ api }))
  const markRead = useAction({ run: notifications.markRead })
  const { title, markAllRead, emptyTitle, emptyHint } = notificationStrings

  function open ({ id, read, itemType, itemId }) {
    if (!read && online) markRead.start([id])
    openItem({ type: itemType, id: itemId })
  }

  const markAllButton = query.data?.pages[0].unreadCount > 0 && (
    <IconButton icon='check-all' label={markAllRead} disabled={!online} onPress={markRead.start} />
  )

  return (
    <Page back title={title} actions={markAllButton}>
      <TurnedOffNotice />
      <PagedList
        query={query}
        renderItem={({ item }) => <NotificationRow notification={item} onPress={() => open(item)} />}
        empty={<EmptyState icon='bell-outline' title={emptyTitle} hint={emptyHint} />}
      />
    </Page>
  )
}

function TurnedOffNotice () {
  const device = useDevice()
  const { data: isAllowed = true } = useQuery(notificationsAllowedQuery({ device }))
  if (isAllowed) return null

  const action = { label: common.openSettings, onPress: device.linking.openSettings }
  return <Notice icon='bell-off-outline' text={notificationStrings.turnedOff} action={action} />
}
