// Opens the item of a tapped notification. Called inside the app lock, so a tap waits for the unlock.

import { useEffect } from 'react'

import { useAccount } from './use-core.js'
import { useOpenItem } from './use-open-item.js'

export function useNotificationTaps () {
  const { notifications } = useAccount()
  const openItem = useOpenItem()

  useEffect(() => notifications.onOpenItem(openItem), [notifications, openItem])
}
