// What stands behind the system's biometric prompt, and stays when it fails.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { appLockStrings } from '#strings/app-lock.js'
import { space } from '#styles/tokens.js'
import { SignOutButton } from '#views/components/account/sign-out-button.jsx'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { Mark } from '#views/components/mark.jsx'
import { Text } from '#views/components/text.jsx'
import { useAccount } from '#views/hooks/use-core.js'
import { Bare } from '#views/layouts/bare.jsx'

export function AppLockScreen () {
  const { appLock } = useAccount()
  const failed = useSelector((state) => state.appLock.failed)

  return (
    <Bare>
      <View style={styles.message}>
        <Mark />
        <Text role='heading' variant='title' align='center'>{appLockStrings.title}</Text>
        {failed
          ? <Text role='alert' tone='error' align='center'>{appLockStrings.failed}</Text>
          : <Text tone='secondary' align='center'>{appLockStrings.hint}</Text>}
      </View>
      <Form>
        <Button label={appLockStrings.unlock} onPress={appLock.unlock} />
        {failed && (
          <>
            <SignOutButton />
            <Text variant='caption' tone='secondary' align='center'>{appLockStrings.brokenSensor}</Text>
          </>
        )}
      </Form>
    </Bare>
  )
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.md }
})
