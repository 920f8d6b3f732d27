// Sign-in: an email address, and then the code that was mailed to it.

import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { common } from '#strings/common.js'
import { signInStrings } from '#strings/sign-in.js'
import { space } from '#styles/tokens.js'
import { Mark } from '#views/components/mark.jsx'
import { Text } from '#views/components/text.jsx'

import { CodeForm } from './code-form.jsx'
import { EmailForm } from './email-form.jsx'

const WELCOME_HEIGHT = 176

export function SignInPage () {
  const insets = useSafeAreaInsets()
  const [request, setRequest] = useState({ email: '', requestId: null })

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Welcome />
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps='handled' style={styles.form}>
        {request.requestId
          ? <CodeForm {...request} onChangeEmail={() => setRequest({ ...request, requestId: null })} />
          : <EmailForm initialEmail={request.email} onSent={setRequest} />}
      </ScrollView>
    </View>
  )
}

// It takes the room that the form leaves, and steps aside when a keyboard leaves too little.
function Welcome () {
  const [fits, setFits] = useState(true)

  return (
    <View
      onLayout={({ nativeEvent }) => setFits(nativeEvent.layout.height >= WELCOME_HEIGHT)}
      style={[styles.welcome, !fits && styles.unseen]}
    >
      <Mark />
      <Text role='heading' variant='display' align='center'>{common.appName}</Text>
      <Text tone='secondary' align='center'>{signInStrings.promise}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  welcome: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md
  },
  unseen: { opacity: 0 },
  form: { flexGrow: 0, marginBottom: space.sm }
})
