// The bell in a tab's header, with the number of unread notifications.

import { useInfiniteQuery } from '@tanstack/react-query'
import { useNavigate } from 'react-router-native'

import { notificationsQuery } from '#core/notifications/queries.js'
import { notificationStrings } from '#strings/notifications.js'
import { useAccount } from '#views/hooks/use-core.js'

import { IconButton } from './icon-button.jsx'

export function NotificationBell () {
  const { api } = useAccount()
  const navigate = useNavigate()
  // Events keep the count fresh, so opening a folder need not fetch it again.
  const { data } = useInfiniteQuery({ ...notificationsQuery({ api }), staleTime: Infinity })
  const unreadCount = data?.pages[0].unreadCount ?? 0

  return (
    <IconButton
      icon='bell-outline'
      label={notificationStrings.bell(unreadCount)}
      badge={unreadCount}
      onPress={() => navigate('/notifications')}
    />
  )
}
