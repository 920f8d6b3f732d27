// What sheets and dialogs share: a scrim over the app that a tap or the back button dismisses.
// They are drawn through a portal, since a native modal would cover the app lock and toasts.

import { createContext, useContext, useEffect, useId, useLayoutEffect, useState } from 'react'
import { Animated, Keyboard, Pressable, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { common } from '#strings/common.js'
import { colors, space } from '#styles/tokens.js'
import { useBackPress } from '#views/hooks/use-back-press.js'
import { useEntrance } from '#views/hooks/use-entrance.js'
import { useInFront } from '#views/hooks/use-in-front.js'

const OpenOverlays = createContext(null)

export function useOverlayIsOpen () {
  return useContext(OpenOverlays).openIds.length > 0
}

// A screen reader is given only the topmost overlay, or the app while none is open.
// `above` is drawn over them all.
export function OverlayHost ({ above, children }) {
  const [openIds, setOpenIds] = useState([])

  return (
    <OpenOverlays value={{ openIds, setOpenIds }}>
      <Portal.Host>
        <View aria-hidden={openIds.length > 0} collapsable={false} style={styles.fill}>{children}</View>
      </Portal.Host>
      {above}
    </OpenOverlays>
  )
}

export function Overlay (props) {
  // This runs before the portal has drawn anything, so a field inside can still take the focus.
  useLayoutEffect(() => { Keyboard.dismiss() }, [])

  return useInFront() ? <Portal><Layer {...props} /></Portal> : null
}

function Layer ({ onDismiss, style, children }) {
  const id = useId()
  const { openIds, setOpenIds } = useContext(OpenOverlays)
  const insets = useSafeAreaInsets()
  const opacity = useEntrance({ from: 0, to: 1 })

  useBackPress(onDismiss)

  useEffect(() => {
    setOpenIds((ids) => [...ids, id])
    return () => setOpenIds((ids) => ids.filter((other) => other !== id))
  }, [id, setOpenIds])

  return (
    <View
      aria-hidden={openIds.slice(0, -1).includes(id)}
      collapsable={false}
      onAccessibilityEscape={() => onDismiss()}
      style={[styles.fill, { paddingTop: insets.top + space.lg }, style]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]}>
        <Pressable role='button' aria-label={common.close} onPress={() => onDismiss()} style={styles.fill} />
      </Animated.View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim }
})
