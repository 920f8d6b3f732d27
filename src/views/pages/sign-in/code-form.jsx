// The second step of Sign-in: it takes the mailed code.

import { isCode, tidyCode } from '@khizana/common/sign-in-code.js'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { errorText } from '#strings/errors.js'
import { signInStrings } from '#strings/sign-in.js'
import { Button } from '#views/components/button.jsx'
import { Field } from '#views/components/field.jsx'
import { Form } from '#views/components/form.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useBackPress } from '#views/hooks/use-back-press.js'
import { useCore } from '#views/hooks/use-core.js'
import { useFieldForm } from '#views/hooks/use-field-form.js'

export function CodeForm ({ email, requestId: firstRequestId, onChangeEmail }) {
  const { session } = useCore()
  const [requestId, setRequestId] = useState(firstRequestId)

  const { fieldProps, submit, busy } = useFieldForm({
    tidy: tidyCode,
    problemWith: (code) => !isCode(code) && signInStrings.badCode,
    run: (code) => session.signIn({ requestId, code })
  })

  const resend = useAction({
    run: () => session.requestCode(email),
    inlineError: true,
    onDone (request) {
      setRequestId(request.requestId)
      fieldProps.onChangeText('')
    }
  })

  useBackPress(onChangeEmail)

  return (
    <Form>
      <Field
        {...fieldProps}
        code
        autoFocus
        label={signInStrings.code}
        hint={signInStrings.codeSent(email)}
        success={requestId !== firstRequestId && signInStrings.sentAgain}
        error={fieldProps.error || (resend.error && errorText(resend.error))}
        inputMode='numeric'
        autoComplete='one-time-code'
      />
      <Button label={signInStrings.signIn} busy={busy} onPress={submit} />
      <View style={styles.otherWays}>
        <Button kind='text' label={signInStrings.sendAgain} busy={resend.busy} onPress={() => resend.start()} />
        <Button kind='text' label={signInStrings.changeEmail} onPress={onChangeEmail} />
      </View>
    </Form>
  )
}

const styles = StyleSheet.create({
  otherWays: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' }
})
