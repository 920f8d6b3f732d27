// The Tools tab: the way in to the shortener and the two QR tools.

import { useNavigate } from 'react-router-native'

import { tabNames } from '#strings/tabs.js'
import { generateStrings, scanStrings, shortenStrings } from '#strings/tools.js'
import { ListRow } from '#views/components/list-row.jsx'
import { NotificationBell } from '#views/components/notification-bell.jsx'
import { Page } from '#views/layouts/page.jsx'

const TOOLS = [
  { path: '/tools/shorten', icon: 'link-variant', strings: shortenStrings },
  { path: '/tools/scan', icon: 'qrcode-scan', strings: scanStrings },
  { path: '/tools/generate', icon: 'qrcode-plus', strings: generateStrings }
]

export function ToolsPage () {
  const navigate = useNavigate()

  return (
    <Page title={tabNames.tools} actions={<NotificationBell />} scroll>
      {TOOLS.map(({ path, icon, strings }) => (
        <ListRow
          key={path}
          icon={icon}
          title={strings.title}
          detail={strings.summary}
          chevron
          onPress={() => navigate(path)}
        />
      ))}
    </Page>
  )
}
