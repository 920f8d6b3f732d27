// One open page. It answers Android's back button, and on iOS a drag from its start edge.

import { memo, useState } from 'react'
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { colors, space } from '#styles/tokens.js'
import { BackDragHandlers, useBackPress } from '#views/hooks/use-back-press.js'
import { useDragAway } from '#views/hooks/use-drag-away.js'
import { useEntrance } from '#views/hooks/use-entrance.js'
import { InFront } from '#views/hooks/use-in-front.js'
import { AppRoutes } from '#views/routes.jsx'

import { HOME_PATH } from './tabs.js'

const EDGE_WIDTH = space.lg

export const StackedPage = memo(function StackedPage ({ location, isPushed, inFront, visible }) {
  const opacity = useEntrance({ from: isPushed ? 0 : 1, to: 1 })
  const [backHandlers] = useState(() => new Set())
  const drag = useBackDrag({ enabled: isPushed && Platform.OS === 'ios', backHandlers })
  const transform = [{ translateX: Animated.multiply(drag.distance, -1) }]

  return (
    <View
      aria-hidden={!inFront}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !inFront && styles.behind, !visible && styles.unseen]}
    >
      <Animated.View {...drag.handlers} style={[styles.page, { opacity, transform }]}>
        <InFront value={inFront}>
          <BackDragHandlers value={backHandlers}>
            {location.pathname !== HOME_PATH && <UsualWayBack to={isPushed ? -1 : HOME_PATH} />}
            <AppRoutes location={location} />
          </BackDragHandlers>
        </InFront>
      </Animated.View>
    </View>
  )
})

// This mounts before the page, so a handler of the page's own wins over it.
function UsualWayBack ({ to }) {
  const navigate = useNavigate()
  useBackPress(() => navigate(to))

  return null
}

// Touches are measured from the left, and the start edge is the right one.
function useBackDrag ({ enabled, backHandlers }) {
  const { width } = useWindowDimensions()

  return useDragAway({
    distanceOf: ({ dx }) => -dx,
    canStart: ({ moveX, dx, dy }) => enabled && moveX - dx > width - EDGE_WIDTH && -dx > Math.abs(dy),
    onAway: () => [...backHandlers].at(-1)?.()
  })
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
  behind: { pointerEvents: 'none' },
  unseen: { opacity: 0 }
})
