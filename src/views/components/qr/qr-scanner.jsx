// A viewfinder that reads one QR code. The camera runs only while it can be seen.

import { useRef, useState, useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'

import { common } from '#strings/common.js'
import { scanStrings } from '#strings/tools.js'
import { colors, radius, sizes, space } from '#styles/tokens.js'
import { Button } from '#views/components/button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { Form } from '#views/components/form.jsx'
import { Text } from '#views/components/text.jsx'
import { useDevice } from '#views/hooks/use-core.js'
import { useInFront } from '#views/hooks/use-in-front.js'

import { useCameraPermission } from './use-camera-permission.js'

export function QrScanner ({ onScan }) {
  const { linking } = useDevice()
  const permission = useCameraPermission()
  const [failed, setFailed] = useState(false)

  if (permission === 'denied') {
    return (
      <EmptyState icon='camera-off-outline' title={scanStrings.deniedTitle} hint={scanStrings.deniedHint}>
        <Button label={common.openSettings} onPress={linking.openSettings} />
      </EmptyState>
    )
  }

  if (failed) {
    return (
      <EmptyState icon='camera-off-outline' title={scanStrings.failedTitle} hint={scanStrings.failedHint}>
        <Button kind='secondary' label={common.retry} onPress={() => setFailed(false)} />
      </EmptyState>
    )
  }

  return (
    <Form>
      <View accessible role='img' aria-label={scanStrings.viewfinder} style={styles.viewfinder}>
        {permission === 'granted' && <Camera onScan={onScan} onError={() => setFailed(true)} />}
        <View style={styles.target} />
      </View>
      <Text tone='secondary' align='center'>{scanStrings.aim}</Text>
    </Form>
  )
}

function Camera ({ onScan, onError }) {
  const { Scanner, appState } = useDevice()
  const appIsOpen = useSyncExternalStore(appState.subscribe, appState.current) === 'active'
  const inFront = useInFront()
  const hasScanned = useRef(false)

  // The camera reports a code many times a second for as long as it is in view.
  function takeFirst (text) {
    if (hasScanned.current) return

    hasScanned.current = true
    onScan(text)
  }

  return (
    <Scanner
      active={appIsOpen && inFront}
      onScan={takeFirst}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  )
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.backdrop
  },
  target: {
    flex: 1,
    margin: space.xl + space.md,
    borderWidth: 2 * sizes.hairline,
    borderColor: colors.accent,
    borderRadius: radius.sheet
  }
})
