// The sharing tab: what others shared with this person, and this person's public links.

import { useState } from 'react'

import { sharedStrings } from '#strings/sharing.js'
import { tabNames } from '#strings/tabs.js'
import { NotificationBell } from '#views/components/notification-bell.jsx'
import { Segments } from '#views/components/segments.jsx'
import { Page } from '#views/layouts/page.jsx'

import { IncomingShares } from './incoming-shares.jsx'
import { PublicLinks } from './public-links.jsx'

const PARTS = [
  { value: 'incoming', label: sharedStrings.withMe },
  { value: 'links', label: sharedStrings.publicLinks }
]

export function SharedPage () {
  const [part, setPart] = useState('incoming')

  return (
    <Page title={tabNames.shared} actions={<NotificationBell />}>
      <Segments options={PARTS} value={part} onChange={setPart} />
      {part === 'incoming' ? <IncomingShares /> : <PublicLinks />}
    </Page>
  )
}
