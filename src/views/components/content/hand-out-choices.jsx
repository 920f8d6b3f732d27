// Where to put a download, and then its progress. `handOut` is what `useHandOut` gives.

import { connectionStrings } from '#strings/connection.js'
import { exportStrings } from '#strings/viewer.js'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { MenuRow } from '#views/components/menu-row.jsx'
import { SaveFailure } from '#views/components/save-failure.jsx'
import { Text } from '#views/components/text.jsx'

import { DownloadProgress } from './download-progress.jsx'

const ICONS = { gallery: 'image-multiple-outline', files: 'folder-download-outline', app: 'export-variant' }

export function HandOutChoices ({ handOut, destinations, sizeBytes }) {
  if (handOut.step === 'downloading' || handOut.step === 'waiting') {
    return <Progress handOut={handOut} sizeBytes={sizeBytes} />
  }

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
  const label = handOut.step === 'waiting' ? connectionStrings.waiting : exportStrings.downloading

  return (
    <Form>
      <DownloadProgress label={label} part={receivedBytes} whole={sizeBytes} />
      <Text variant='caption' tone='secondary'>{exportStrings.stayHint}</Text>
      <Button kind='secondary' label={exportStrings.cancel} onPress={handOut.cancel} />
    </Form>
  )
}
