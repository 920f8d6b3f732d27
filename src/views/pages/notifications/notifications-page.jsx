// The shares that this person has received, newest first. A tap opens the shared item.

import { useInfiniteQuery } from '@tanstack/react-query'
import { StyleSheet, View } from 'react-native'

import { notificationsQuery } from '#core/notifications/queries.js'
import { formatDateTime } from '#strings/dates.js'
import { joinDetails } from '#strings/format.js'
import { notificationStrings } from '#strings/notifications.js'
import { colors, space } from '#styles/tokens.js'
import { Avatar } from '#views/components/avatar.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { PagedList } from '#views/components/paged-list.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount, useDevice } from '#views/hooks/use-core.js'
import { useOnline } from '#views/hooks/use-online.js'
import { useOpenItem } from '#views/hooks/use-open-item.js'
import { Page } from '#views/layouts/page.jsx'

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
      <PagedList
        query={query}
        renderItem={({ item }) => <NotificationRow notification={item} onPress={() => open(item)} />}
        empty={<EmptyState icon='bell-outline' title={emptyTitle} hint={emptyHint} />}
      />
    </Page>
  )
}

function NotificationRow ({ notification, onPress }) {
  const { clock } = useDevice()
  const { fromName, read, createdAt } = notification

  const detail = joinDetails([
    !read && notificationStrings.unread,
    notificationStrings.shareFrom(fromName),
    formatDateTime({ date: createdAt, now: clock.now() })
  ])

  return (
    <ListRow
      title={notificationStrings.sharedItem(notification)}
      tone={read ? 'secondary' : 'text'}
      detail={detail}
      start={<Avatar name={fromName} />}
      mark={!read && <View style={styles.unread} />}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({
  unread: { width: space.sm, height: space.sm, borderRadius: space.xs, backgroundColor: colors.accent }
})
