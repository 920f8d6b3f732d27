// A link's address, and the three ways to hand it on: copied, sent, or shown as a QR code.

import { useState } from 'react'

import { linkStrings, linkText } from '#strings/links.js'
import { Button } from '#views/components/button.jsx'
import { Card } from '#views/components/card.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { QrSheet } from '#views/components/qr/qr-sheet.jsx'
import { Text } from '#views/components/text.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useCopy } from '#views/hooks/use-copy.js'
import { useDevice } from '#views/hooks/use-core.js'

export function LinkAddress ({ url, caption }) {
  const { shareSheet } = useDevice()
  const copy = useCopy()
  const send = useAction({ run: () => shareSheet.text(url) })
  const [showingCode, setShowingCode] = useState(false)

  return (
    <>
      <Card>
        <Text strong align='center'>{linkText(url)}</Text>
        {Boolean(caption) && <Text variant='caption' tone='secondary' align='center'>{caption}</Text>}
        <Button label={linkStrings.copy} onPress={() => copy(url)} />
      </Card>
      <ListRow icon='share-variant-outline' title={linkStrings.send} onPress={() => send.start()} />
      <ListRow icon='qrcode' title={linkStrings.qrCode} onPress={() => setShowingCode(true)} />
      {showingCode && <QrSheet title={linkStrings.qrCode} text={url} onClose={() => setShowingCode(false)} />}
    </>
  )
}
