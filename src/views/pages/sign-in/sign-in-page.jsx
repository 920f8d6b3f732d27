// Sign-in: an email address, and then the code that was mailed to it.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { signInStrings } from '#strings/sign-in.js'
import { space } from '#styles/tokens.js'
import { CodeForm } from '#views/components/account/code-form.jsx'
import { Button } from '#views/components/button.jsx'
import { FormScroll } from '#views/components/form-scroll.jsx'
import { Notice } from '#views/components/notice.jsx'
import { useBackPress } from '#views/hooks/use-back-press.js'
import { useCore } from '#views/hooks/use-core.js'

import { EmailForm } from './email-form.jsx'
import { Welcome } from './welcome.jsx'

export function SignInPage () {
  const insets = useSafeAreaInsets()

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Welcome />
      <FormScroll alwaysBounceVertical={false} style={styles.steps}>
        <Steps />
      </FormScroll>
    </View>
  )
}

function Steps () {
  const { session } = useCore()
  const endedBy = useSelector((state) => state.session.endedBy)
  const [{ email, requestId }, setRequest] = useState({ email: '' })
  const changeEmail = () => setRequest({ email })

  useBackPress(changeEmail, Boolean(requestId))

  if (!requestId) {
    return (
      <>
        {endedBy && <Notice text={signInStrings.endedBy[endedBy]} />}
        <EmailForm initialEmail={email} onSent={setRequest} />
      </>
    )
  }

  return (
    <CodeForm
      email={email}
      requestId={requestId}
      label={signInStrings.code}
      submitLabel={signInStrings.signIn}
      otherWay={<Button kind='text' label={signInStrings.changeEmail} onPress={changeEmail} />}
      onResent={(request) => setRequest({ email, ...request })}
      run={session.signIn}
    />
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  steps: { flexGrow: 0, marginBottom: space.sm }
})
