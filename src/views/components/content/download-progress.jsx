// How many of a download's bytes have arrived, in words and as a bar.

import { StyleSheet, View } from 'react-native'

import { connectionStrings } from '#strings/connection.js'
import { formatSizeOf } from '#strings/format.js'
import { space } from '#styles/tokens.js'
import { ProgressBar } from '#views/components/progress-bar.jsx'
import { Text } from '#views/components/text.jsx'
import { useOnline } from '#views/hooks/use-online.js'

export function DownloadProgress ({ label, part, whole }) {
  const online = useOnline()
  // A large download outlasts a lost network. One at zero may be a copy from the phone's own disk.
  const isWaiting = !online && part > 0 && part < whole

  return (
    <View style={styles.progress}>
      <View style={styles.line}>
        <Text variant='label'>{isWaiting ? connectionStrings.waiting : label}</Text>
        <Text variant='label' tone='secondary'>{formatSizeOf({ part, whole })}</Text>
      </View>
      <ProgressBar fraction={part / whole} label={label} />
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md }
})
