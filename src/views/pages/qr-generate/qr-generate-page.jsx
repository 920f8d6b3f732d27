// Draws a text as a QR code, on the phone and with no network.

import { MAX_QR_TEXT_LENGTH } from '@khizana/common/limits.js'
import { characterCount } from '@khizana/common/text.js'
import { useState } from 'react'

import { planQrCode } from '#core/links/qr-code.js'
import { generateStrings } from '#strings/tools.js'
import { Button } from '#views/components/button.jsx'
import { Field } from '#views/components/field.jsx'
import { Form } from '#views/components/form.jsx'
import { QrCode } from '#views/components/qr/qr-code.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { Page } from '#views/layouts/page.jsx'

export function QrGeneratePage () {
  const [{ text, plan, problem }, setDraft] = useState({ text: '' })
  const [showing, setShowing] = useState(false)

  function generate () {
    setDraft({ text, ...tryToPlan(text) })
    setShowing(true)
  }

  return (
    <Page title={generateStrings.title} back scroll guarded={text.trim() !== '' && !plan}>
      <Form>
        <Field
          multiline
          autoFocus
          label={generateStrings.field}
          value={text}
          hint={generateStrings.length(characterCount(text))}
          error={problem}
          onChangeText={(typed) => setDraft({ text: typed })}
        />
        <Button label={generateStrings.submit} onPress={generate} />
      </Form>
      {plan && showing && (
        <Sheet title={generateStrings.result} onClose={() => setShowing(false)}>
          <QrCode plan={plan} />
        </Sheet>
      )}
    </Page>
  )
}

function tryToPlan (text) {
  if (text.trim() === '') return { problem: generateStrings.empty }
  if (characterCount(text) > MAX_QR_TEXT_LENGTH) return { problem: generateStrings.tooLong }

  const plan = planQrCode(text)
  return plan ? { plan } : { problem: generateStrings.doesNotFit }
}
