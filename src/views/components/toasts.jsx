// Shows the current toast over everything else, clear of the tab bar and the add button.
// While a sheet or a dialog is open it stands at the top, clear of their buttons.

import { SECOND_MS } from '@khizana/common/time.js'
import { useEffect } from 'react'
import { Animated, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { dismissToast } from '#core/toasts/slice.js'
import { colors, radius, sizes, space } from '#styles/tokens.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useDevice } from '#views/hooks/use-core.js'
import { useEntrance } from '#views/hooks/use-entrance.js'

import { Button } from './button.jsx'
import { useOverlayIsOpen } from './overlay.jsx'
import { Text } from './text.jsx'

const READING_MS = 4 * SECOND_MS
const DECIDING_MS = 10 * SECOND_MS
const ABOVE_BARS = 2 * sizes.row + space.md

export function Toasts () {
  const toast = useSelector((state) => state.toasts.current)

  return toast && <Toast key={toast.id} {...toast} />
}

function Toast ({ id, text, action }) {
  const dispatch = useDispatch()
  const { clock } = useDevice()
  const insets = useSafeAreaInsets()
  const place = useOverlayIsOpen() ? { top: insets.top + space.sm } : { bottom: insets.bottom + ABOVE_BARS }
  const opacity = useEntrance({ from: 0, to: 1 })

  useAnnouncement(text)
  useEffect(() => {
    return clock.after(action ? DECIDING_MS : READING_MS, () => dispatch(dismissToast(id)))
  }, [action, clock, dispatch, id, text])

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
