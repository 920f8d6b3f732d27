// The small marks beside an item's details: kept offline, locked, shared.

import { sizes } from '#styles/tokens.js'
import { OfflineBadge } from '#views/components/content/offline-badge.jsx'
import { Icon } from '#views/components/icon.jsx'

export function ItemBadges ({ item }) {
  return (
    <>
      <OfflineBadge item={item} />
      {item.locked && <Icon name='lock' size={sizes.smallIcon} />}
      {item.sharedWith > 0 && <Icon name='account-multiple' size={sizes.smallIcon} />}
    </>
  )
}
