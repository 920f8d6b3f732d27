// Takes a code that was mailed, and offers to mail another.

import { westernDigits } from '@khizana/common/digits.js'
import { isCode } from '@khizana/common/sign-in-code.js'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { errorText } from '#strings/errors.js'
import { codeStrings } from '#strings/sign-in.js'
import { Button } from '#views/components/button.jsx'
import { Field } from '#views/components/field.jsx'
import { Form } from '#views/components/form.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useCore } from '#views/hooks/use-core.js'
import { useFieldForm } from '#views/hooks/use-field-form.js'

// Groups of Arabic digits would be shown in reverse order, and a pasted code brings words along.
const digitsIn = (typed) => westernDigits(typed).replace(/\D/g, '')

/**
 * `run` is given `{ requestId, code }` at the last digit, or with `danger` only at the button.
 * `otherWay` is one more button. The options that are not named here are `useAction`'s.
 */
export function CodeForm ({
  email, requestId, onResent, label, submitLabel, danger, otherWay, run, ...actionOptions
}) {
  const { session } = useCore()
  const [resent, setResent] = useState(false)

  const { fieldProps, submit, busy } = useFieldForm({
    ...actionOptions,
    problemWith: (code) => !isCode(code) && codeStrings.incomplete,
    submitsItself: !danger,
    run: (code) => run({ requestId, code })
  })

  const resend = useAction({
    run: () => session.requestCode(email),
    inlineError: true,
    onDone (request) {
      onResent(request)
      setResent(true)
      fieldProps.onChangeText('')
    }
  })

  function change (typed) {
    if (resend.error) resend.reset()
    fieldProps.onChangeText(digitsIn(typed))
  }

  return (
    <Form>
      <Field
        {...fieldProps}
        code
        autoFocus
        label={label}
        hint={codeStrings.sent(email)}
        success={resent && codeStrings.resent(email)}
        error={resend.error ? errorText(resend.error) : fieldProps.error}
        onChangeText={change}
        inputMode='numeric'
        autoComplete='one-time-code'
      />
      <Button kind={danger ? 'danger' : 'primary'} label={submitLabel} busy={busy} onPress={submit} />
      <View style={styles.otherWays}>
        <Button kind='text' label={codeStrings.resend} busy={resend.busy} onPress={resend.start} />
        {otherWay}
      </View>
    </Form>
  )
}

const styles = StyleSheet.create({
  otherWays: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' }
})
