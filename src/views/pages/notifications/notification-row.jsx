// One share that this person was told of: what it is, who sent it, and when.

import { StyleSheet, View } from 'react-native'

import { formatDateTime } from '#strings/dates.js'
import { joinDetails } from '#strings/format.js'
import { notificationStrings, sharedItemText } from '#strings/notifications.js'
import { colors, space } from '#styles/tokens.js'
import { Avatar } from '#views/components/avatar.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { useDevice } from '#views/hooks/use-core.js'

export function NotificationRow ({ notification, onPress }) {
  const { clock } = useDevice()
  const { fromName, read, createdAt } = notification

  const detail = joinDetails([
    !read && notificationStrings.unread,
    notificationStrings.shareFrom(fromName),
    formatDateTime({ date: createdAt, now: clock.now() })
  ])

  return (
    <ListRow
      title={sharedItemText(notification)}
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
