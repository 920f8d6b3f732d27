// The first step of Sign-in: it takes an address and has a code mailed to it.

import { isEmail, tidyEmail } from '@khizana/common/email.js'

import { signInStrings } from '#strings/sign-in.js'
import { Button } from '#views/components/button.jsx'
import { Field } from '#views/components/field.jsx'
import { Form } from '#views/components/form.jsx'
import { Text } from '#views/components/text.jsx'
import { useCore } from '#views/hooks/use-core.js'
import { useFieldForm } from '#views/hooks/use-field-form.js'

export function EmailForm ({ initialEmail, onSent }) {
  const { session } = useCore()
  const { fieldProps, submit, busy } = useFieldForm({
    initialText: initialEmail,
    tidy: tidyEmail,
    problemWith: (email) => !isEmail(email) && signInStrings.badEmail,
    run: session.requestCode,
    onDone: ({ requestId }, email) => onSent({ email, requestId })
  })

  return (
    <Form>
      <Field
        {...fieldProps}
        ltr
        label={signInStrings.email}
        placeholder={signInStrings.emailExample}
        inputMode='email'
        autoComplete='email'
        enterKeyHint='send'
      />
      <Button label={signInStrings.signIn} busy={busy} onPress={submit} />
      <Text variant='caption' tone='secondary' align='center'>{signInStrings.noPassword}</Text>
    </Form>
  )
}
