// Draws the app only while it is unlocked.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { colors } from '#styles/tokens.js'
import { Mark } from '#views/components/mark.jsx'
import { OverlayHost } from '#views/components/overlay.jsx'

import { AppLockScreen } from './app-lock-screen.jsx'

export function AppLockGate ({ children }) {
  const { enabled, locked, away } = useSelector((state) => state.appLock)
  if (locked) return <OverlayHost><AppLockScreen /></OverlayHost>

  // A returning app shows its last frame before any code runs, so the cover goes up on leaving.
  const covered = enabled && away

  return (
    <>
      <View aria-hidden={covered} collapsable={false} style={styles.fill}>{children}</View>
      {covered && <View style={[StyleSheet.absoluteFill, styles.cover]}><Mark /></View>}
    </>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface }
})
