// Shows when a public link expires, and lets its owner choose.

import { DAY_MS } from '@khizana/common/time.js'
import { useState } from 'react'

import { formatDateTime } from '#strings/dates.js'
import { linkStrings } from '#strings/links.js'
import { ListRow } from '#views/components/list-row.jsx'
import { MenuRow } from '#views/components/menu-row.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useDevice } from '#views/hooks/use-core.js'
import { useOnline } from '#views/hooks/use-online.js'

const CHOICES = [
  { title: linkStrings.oneDay, days: 1 },
  { title: linkStrings.oneWeek, days: 7 },
  { title: linkStrings.oneMonth, days: 30 },
  { title: linkStrings.neverExpires, days: null }
]

/** `expiresAt` is ISO text, or null for never. */
export function ExpiryRow ({ expiresAt, busy, onChange }) {
  const { clock } = useDevice()
  const online = useOnline()
  const [choosing, setChoosing] = useState(false)

  const detail = expiresAt
    ? linkStrings.expires(formatDateTime({ date: expiresAt, now: clock.now() }))
    : linkStrings.neverExpires

  function choose (days) {
    setChoosing(false)
    onChange(days && new Date(clock.now() + days * DAY_MS).toISOString())
  }

  return (
    <>
      <ListRow
        icon='clock-outline'
        title={linkStrings.expiry}
        detail={detail}
        chevron={online}
        disabled={busy || !online}
        dimmed={Boolean(busy)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={linkStrings.expiry} onClose={() => setChoosing(false)}>
          {CHOICES.map(({ title, days }) => (
            <MenuRow key={title} title={title} onPress={() => choose(days)} />
          ))}
        </Sheet>
      )}
    </>
  )
}
