// Scrolls content that may hold fields. The one being typed in is brought to the top: the system
// keeps only its cursor in view, which leaves its error and its button under the keyboard.

import { createContext, useContext, useEffect, useRef, useState } from 'react'
import { ScrollView } from 'react-native'

import { space } from '#styles/tokens.js'

const Viewport = createContext({})

export function FormScroll ({ children, ...scrollProps }) {
  const scrollRef = useRef(null)
  const [height, setHeight] = useState(0)

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      keyboardShouldPersistTaps='handled'
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Viewport value={{ scrollRef, height }}>{children}</Viewport>
    </ScrollView>
  )
}

/** Gives the ref for a field's frame. It is scrolled to on focus, as the keyboard rises, and at an error. */
export function useKeptInView ({ focused, error }) {
  const frameRef = useRef(null)
  const { scrollRef, height } = useContext(Viewport)

  useEffect(() => {
    if (!focused || !height) return

    const scroll = scrollRef.current
    frameRef.current.measureLayout(scroll.getInnerViewRef(), (_left, top) => {
      scroll.scrollTo({ y: top - space.sm })
    })
  }, [error, focused, height, scrollRef])

  return frameRef
}
