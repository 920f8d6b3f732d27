// Reads a QR code with the camera, then shows what it says in the camera's place.

import { useState } from 'react'

import { scanStrings } from '#strings/tools.js'
import { QrScanner } from '#views/components/qr/qr-scanner.jsx'
import { Page } from '#views/layouts/page.jsx'

import { ScanActions, ScannedText } from './scan-result.jsx'

export function QrScanPage () {
  const [text, setText] = useState(null)
  const actions = text !== null && <ScanActions text={text} onScanAgain={() => setText(null)} />

  return (
    <Page title={scanStrings.title} back scroll footer={actions}>
      {text === null ? <QrScanner onScan={setText} /> : <ScannedText text={text} />}
    </Page>
  )
}
