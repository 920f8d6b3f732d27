// The mark, the name and the promise. They take the room that the form leaves, and step aside
// when a keyboard or large text leaves too little.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { common } from '#strings/common.js'
import { signInStrings } from '#strings/sign-in.js'
import { space } from '#styles/tokens.js'
import { Mark } from '#views/components/mark.jsx'
import { Text } from '#views/components/text.jsx'

export function Welcome () {
  const [roomHeight, setRoomHeight] = useState(Infinity)
  const [ownHeight, setOwnHeight] = useState(0)

  return (
    <View onLayout={({ nativeEvent }) => setRoomHeight(nativeEvent.layout.height)} style={styles.room}>
      <View
        onLayout={({ nativeEvent }) => setOwnHeight(nativeEvent.layout.height)}
        style={[styles.welcome, ownHeight > roomHeight && styles.unseen]}
      >
        <Mark />
        <Text role='heading' variant='display' align='center'>{common.appName}</Text>
        <Text tone='secondary' align='center'>{signInStrings.promise}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'center' },
  welcome: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  unseen: { opacity: 0 }
})
