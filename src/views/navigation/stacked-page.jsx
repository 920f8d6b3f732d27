// One open page. It answers Android's back button, and on iOS a drag from its start edge.

import { memo } from 'react'
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { colors, space } from '#styles/tokens.js'
import { useBackPress } from '#views/hooks/use-back-press.js'
import { useDragAway } from '#views/hooks/use-drag-away.js'
import { useEntrance } from '#views/hooks/use-entrance.js'
import { useGoBack } from '#views/hooks/use-go-back.js'
import { InFront } from '#views/hooks/use-in-front.js'
import { AppRoutes } from '#views/routes.jsx'

import { HOME_PATH } from './tabs.js'

const EDGE_WIDTH = space.lg

export const StackedPage = memo(function StackedPage ({ location, isPushed, inFront, visible }) {
  const opacity = useEntrance({ from: isPushed ? 0 : 1, to: 1 })
  const drag = useBackGesture({ enabled: isPushed && Platform.OS === 'ios' })
  const transform = [{ translateX: Animated.multiply(drag.distance, -1) }]

  return (
    <View
      aria-hidden={!inFront}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !inFront && styles.behind, !visible && styles.unseen]}
    >
      <Animated.View {...drag.handlers} style={[styles.page, { opacity, transform }]}>
        <InFront value={inFront}>
          {location.pathname !== HOME_PATH && <BackButton to={isPushed ? -1 : HOME_PATH} />}
          <AppRoutes location={location} />
        </InFront>
      </Animated.View>
    </View>
  )
})

// Android runs the handler that was added last. This mounts before the page, so a page's own wins.
function BackButton ({ to }) {
  const navigate = useNavigate()
  useBackPress(() => navigate(to))

  return null
}

// Touches are measured from the left, and the start edge is the right one.
function useBackGesture ({ enabled }) {
  const { width } = useWindowDimensions()
  const goBack = useGoBack()

  return useDragAway({
    distanceOf: ({ dx }) => -dx,
    canStart: ({ moveX, dx, dy }) => enabled && moveX - dx > width - EDGE_WIDTH && -dx > Math.abs(dy),
    onAway: goBack
  })
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
  behind: { pointerEvents: 'none' },
  unseen: { opacity: 0 }
})
