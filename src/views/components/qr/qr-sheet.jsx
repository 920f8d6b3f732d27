// Shows a link or an ID as a QR code, for another phone to scan.

import { useMemo } from 'react'

import { planQrCode } from '#core/links/qr-code.js'
import { isolateLtr } from '#strings/format.js'
import { Sheet } from '#views/components/sheet.jsx'
import { Text } from '#views/components/text.jsx'

import { QrCode } from './qr-code.jsx'

export function QrSheet ({ title, text, onClose }) {
  const plan = useMemo(() => planQrCode(text), [text])

  return (
    <Sheet title={title} onClose={onClose}>
      <QrCode plan={plan}>
        <Text strong align='center'>{isolateLtr(text)}</Text>
      </QrCode>
    </Sheet>
  )
}
