// Where to put a download, and then its progress. `handOut` is what `useHandOut` gives.

import { StyleSheet, View } from 'react-native'

import { formatSizeOf } from '#strings/format.js'
import { exportStrings } from '#strings/viewer.js'
import { space } from '#styles/tokens.js'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { MenuRow } from '#views/components/menu-row.jsx'
import { ProgressBar } from '#views/components/progress-bar.jsx'
import { SaveFailure } from '#views/components/save-failure.jsx'
import { Text } from '#views/components/text.jsx'

const ICONS = { gallery: 'image-multiple-outline', files: 'folder-download-outline', app: 'export-variant' }

export function HandOutChoices ({ handOut, destinations, sizeBytes }) {
  if (handOut.step === 'downloading') return <Progress handOut={handOut} sizeBytes={sizeBytes} />

  return (
    <>
      {handOut.error && <SaveFailure error={handOut.error} />}
      {destinations.map((destination) => (
        <MenuRow
          key={destination}
          icon={ICONS[destination]}
          title={exportStrings.destinations[destination]}
          disabled={handOut.step === 'delivering'}
          onPress={() => handOut.sendTo(destination)}
        />
      ))}
    </>
  )
}

function Progress ({ handOut, sizeBytes }) {
  // A zip is a little larger than the files in it.
  const receivedBytes = Math.min(handOut.receivedBytes, sizeBytes)

  return (
    <Form>
      <View style={styles.progress}>
        <View style={styles.line}>
          <Text variant='label'>{exportStrings.downloading}</Text>
          <Text variant='label' tone='secondary'>{formatSizeOf({ part: receivedBytes, whole: sizeBytes })}</Text>
        </View>
        <ProgressBar fraction={receivedBytes / sizeBytes} label={exportStrings.downloading} />
        <Text variant='caption' tone='secondary'>{exportStrings.stayHint}</Text>
      </View>
      <Button kind='secondary' label={exportStrings.cancel} onPress={handOut.cancel} />
    </Form>
  )
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  line: { flexDirection: 'row', justifyContent: 'space-between' }
})
