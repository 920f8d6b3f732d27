// A lasting explanation, with the button that resolves it where there is one.

import { StyleSheet, View } from 'react-native'

import { space } from '#styles/tokens.js'

import { Button } from './button.jsx'
import { Card } from './card.jsx'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

export function Notice ({ icon = 'information-outline', text, tone = 'secondary', action }) {
  return (
    <Card>
      <View style={styles.message}>
        <Icon name={icon} tone={tone} />
        <Text variant='label' style={styles.text}>{text}</Text>
      </View>
      {action && <Button kind='secondary' {...action} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 }
})
