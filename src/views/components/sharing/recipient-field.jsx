// The field for a recipient's ID, which can be typed or scanned from their phone.

import { isPublicId, tidyPublicId } from '@khizana/common/public-id.js'
import { useState } from 'react'
import { Keyboard } from 'react-native'

import { isolate } from '#strings/format.js'
import { shareStrings } from '#strings/sharing.js'
import { Field } from '#views/components/field.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { QrScanner } from '#views/components/qr/qr-scanner.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useToast } from '#views/hooks/use-toast.js'

export function RecipientField ({ recipient, error, onType }) {
  const toast = useToast()
  const [scanning, setScanning] = useState(false)

  function startScanning () {
    Keyboard.dismiss()
    setScanning(true)
  }

  function takeScanned (text) {
    setScanning(false)

    if (isPublicId(tidyPublicId(text))) onType(text)
    else toast(shareStrings.notAnId)
  }

  return (
    <>
      <Field
        code
        label={shareStrings.recipientId}
        value={recipient.typed}
        onChangeText={onType}
        error={recipient.problem ?? error}
        success={recipient.name && isolate(recipient.name)}
        hint={recipient.lookingUp ? shareStrings.lookingUp : shareStrings.recipientHint}
        autoCapitalize='characters'
        keyboardType='ascii-capable'
        returnKeyType='done'
        end={<IconButton icon='qrcode-scan' tone='secondary' label={shareStrings.scanId} onPress={startScanning} />}
      />
      {scanning && (
        <Sheet title={shareStrings.scanId} onClose={() => setScanning(false)}>
          <QrScanner onScan={takeScanned} />
        </Sheet>
      )}
    </>
  )
}
