// How much of the account's space is used. It turns red when little is left.

import { StyleSheet, View } from 'react-native'

import { filesStrings } from '#strings/files.js'
import { formatSizeOf } from '#strings/format.js'
import { space } from '#styles/tokens.js'
import { ProgressBar } from '#views/components/progress-bar.jsx'
import { Framed, Text } from '#views/components/text.jsx'
import { useMe } from '#views/hooks/use-me.js'

const NEARLY_FULL = 0.95

export function StorageBar () {
  const { usedBytes, quotaBytes } = useMe()
  const fraction = usedBytes / quotaBytes
  const tone = fraction >= NEARLY_FULL ? 'error' : 'secondary'

  return (
    <View style={styles.bar}>
      <View style={styles.texts}>
        <Framed value>
          <Text variant='caption' tone='secondary'>{filesStrings.usedSpace}</Text>
          <Text variant='caption' tone={tone}>{formatSizeOf({ part: usedBytes, whole: quotaBytes })}</Text>
        </Framed>
      </View>
      <ProgressBar fraction={fraction} label={filesStrings.usedSpace} tone={tone} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { gap: space.xs, paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' }
})
