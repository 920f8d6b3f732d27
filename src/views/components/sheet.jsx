// A bottom sheet, shown for as long as it is mounted. Its rows run from edge to edge.

import { useState } from 'react'
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, radius, sizes, space } from '#styles/tokens.js'
import { FRAMED_TEXT_SCALE } from '#styles/type.js'
import { useDragAway } from '#views/hooks/use-drag-away.js'
import { useEntrance } from '#views/hooks/use-entrance.js'

import { DiscardDialog } from './discard-dialog.jsx'
import { FormScroll } from './form-scroll.jsx'
import { Overlay } from './overlay.jsx'
import { Text } from './text.jsx'

/**
 * `guarded` says that it holds typed text, so that dismissing it asks first. A `tall` sheet has a
 * fixed height and leaves the scrolling to a list inside it.
 */
export function Sheet ({ title, onClose, guarded, tall, children }) {
  const [asking, setAsking] = useState(false)
  const dismiss = guarded ? () => setAsking(true) : onClose

  return (
    <>
      <Overlay onDismiss={dismiss} style={styles.overlay}>
        <Panel title={title} tall={tall} onDismiss={dismiss}>{children}</Panel>
      </Overlay>
      {asking && <DiscardDialog onDiscard={onClose} onClose={() => setAsking(false)} />}
    </>
  )
}

function Panel ({ title, tall, onDismiss, children }) {
  const insets = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  const rise = useEntrance({ from: height / 2, to: 0 })
  const drag = useDragAway({ distanceOf: (gesture) => gesture.dy, onAway: onDismiss })
  const transform = [{ translateY: rise }, { translateY: drag.distance }]
  const paddingBottom = insets.bottom + space.sm

  return (
    <Animated.View style={[styles.panel, tall && styles.tall, { transform, paddingBottom }]}>
      <View {...drag.handlers} style={styles.header}>
        <View style={styles.handle} />
        <Text role='heading' variant='heading' numberOfLines={2} maxFontSizeMultiplier={FRAMED_TEXT_SCALE}>
          {title}
        </Text>
      </View>
      {tall ? children : <FormScroll bounces={false}>{children}</FormScroll>}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopWidth: sizes.hairline,
    borderColor: colors.hairline,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.raised
  },
  tall: { height: '85%' },
  header: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  handle: {
    alignSelf: 'center',
    width: space.xl,
    height: space.xs,
    borderRadius: space.xs / 2,
    backgroundColor: colors.outline
  }
})
