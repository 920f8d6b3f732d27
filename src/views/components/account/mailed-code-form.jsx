// Confirms a deletion with a fresh code, mailed to the account's own address.

import { isCode, tidyCode } from '@khizana/common/sign-in-code.js'
import { useState } from 'react'

import { mailedCodeStrings } from '#strings/account.js'
import { signInStrings } from '#strings/sign-in.js'
import { Button } from '#views/components/button.jsx'
import { Field } from '#views/components/field.jsx'
import { Form } from '#views/components/form.jsx'
import { Text } from '#views/components/text.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useCore } from '#views/hooks/use-core.js'
import { useFieldForm } from '#views/hooks/use-field-form.js'
import { useMe } from '#views/hooks/use-me.js'

/** `run` is given `{ requestId, code }`. The other options are `useAction`'s. */
export function MailedCodeForm ({ confirmLabel, run, ...actionOptions }) {
  const { session } = useCore()
  const { email } = useMe()
  const [requestId, setRequestId] = useState(null)

  const { fieldProps, submit, busy } = useFieldForm({
    ...actionOptions,
    tidy: tidyCode,
    problemWith: (code) => !isCode(code) && signInStrings.badCode,
    run: (code) => run({ requestId, code })
  })

  const mailCode = useAction({
    run: () => session.requestCode(email),
    done: requestId && signInStrings.sentAgain,
    onDone (request) {
      setRequestId(request.requestId)
      fieldProps.onChangeText('')
    }
  })
  const mailButton = { busy: mailCode.busy, onPress: mailCode.start }

  if (!requestId) {
    return (
      <Form>
        <Button {...mailButton} kind='secondary' label={mailedCodeStrings.send} />
        <Text variant='caption' tone='secondary' align='center'>{mailedCodeStrings.willSend(email)}</Text>
      </Form>
    )
  }

  return (
    <Form>
      <Field
        {...fieldProps}
        code
        autoFocus
        label={mailedCodeStrings.code}
        hint={signInStrings.codeSent(email)}
        inputMode='numeric'
        autoComplete='one-time-code'
      />
      <Button kind='danger' label={confirmLabel} busy={busy} onPress={submit} />
      <Button {...mailButton} kind='text' label={signInStrings.sendAgain} />
    </Form>
  )
}
