// Shows the current toast over everything else, clear of the tab bar and the add button.
// While a sheet, a dialog or the keyboard is open it stands at the top, clear of what is in use.

import { SECOND_MS } from '@khizana/common/time.js'
import { useEffect } from 'react'
import { Animated, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'
import { useLocation } from 'react-router-native'

import { dismissToast } from '#core/toasts/slice.js'
import { colors, radius, sizes, space } from '#styles/tokens.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useDevice } from '#views/hooks/use-core.js'
import { useEntrance } from '#views/hooks/use-entrance.js'
import { useKeyboardShown } from '#views/hooks/use-keyboard-shown.js'

import { Button } from './button.jsx'
import { useOverlayIsOpen } from './overlay.jsx'
import { Text } from './text.jsx'

const READING_MS = 4 * SECOND_MS
const DECIDING_MS = 10 * SECOND_MS
const ABOVE_BAR = sizes.row + space.sm
const ABOVE_ADD_BUTTON = 2 * ABOVE_BAR
const PAGES_WITH_ADD_BUTTON = /^\/(files|folders)/

export function Toasts () {
  const toast = useSelector((state) => state.toasts.current)

  return toast && <Toast key={toast.id} {...toast} />
}

function Toast ({ id, text, action }) {
  const dispatch = useDispatch()
  const { clock } = useDevice()
  const place = usePlace()
  const opacity = useEntrance({ from: 0, to: 1 })

  useAnnouncement(text)
  useEffect(() => {
    return clock.after(action ? DECIDING_MS : READING_MS, () => dispatch(dismissToast(id)))
  }, [action, clock, dispatch, id])

  function act () {
    dispatch(dismissToast(id))
    action.onPress()
  }

  return (
    <Animated.View style={[styles.toast, !action && styles.passive, place, { opacity }]}>
      <Text role='alert' variant='label' style={styles.text}>{text}</Text>
      {action && <Button kind='accentText' label={action.label} onPress={act} />}
    </Animated.View>
  )
}

function usePlace () {
  const insets = useSafeAreaInsets()
  const hasAddButton = PAGES_WITH_ADD_BUTTON.test(useLocation().pathname)
  const overlayIsOpen = useOverlayIsOpen()
  const typing = useKeyboardShown()

  if (overlayIsOpen || typing) return { top: insets.top + space.sm }

  return { bottom: insets.bottom + (hasAddButton ? ABOVE_ADD_BUTTON : ABOVE_BAR) }
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: space.md,
    end: space.md,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.hairline
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, padding: space.sm }
})
