// What a scanned code says, and what can be done with it. Only a web address can be opened, and
// the site that it really leads to is named first.

import { hostOf, tidyWebAddress, webAddressProblem } from '@khizana/common/web-address.js'

import { common } from '#strings/common.js'
import { isolate, isolateLtr } from '#strings/format.js'
import { scanStrings } from '#strings/tools.js'
import { Button } from '#views/components/button.jsx'
import { Card } from '#views/components/card.jsx'
import { Form } from '#views/components/form.jsx'
import { Text } from '#views/components/text.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useCopy } from '#views/hooks/use-copy.js'
import { useDevice } from '#views/hooks/use-core.js'

// A line of a Wi-Fi code or a contact card, such as TEL:+968 9123 4567.
const FIELD_LINE = /^[a-z]+[:;]/i

export function ScannedText ({ text }) {
  const address = webAddressIn(text)
  useAnnouncement(address ?? text)

  return (
    <>
      {address && (
        <Card>
          <Text variant='caption' tone='secondary'>{scanStrings.leadsTo}</Text>
          <Text role='heading' variant='heading'>{isolateLtr(hostOf(address))}</Text>
        </Card>
      )}
      <Card>
        <Text variant='caption' tone='secondary'>{scanStrings.result}</Text>
        <Text>{address ? isolateLtr(address) : isolateLines(text)}</Text>
      </Card>
    </>
  )
}

export function ScanActions ({ text, onScanAgain }) {
  const { linking } = useDevice()
  const copy = useCopy()
  const address = webAddressIn(text)
  const open = useAction({ run: () => linking.open(address) })

  return (
    <Form>
      {address && <Button label={scanStrings.open} onPress={open.start} />}
      <Button kind={address ? 'secondary' : 'primary'} label={common.copy} onPress={() => copy(text)} />
      <Button kind='text' label={scanStrings.again} onPress={onScanAgain} />
    </Form>
  )
}

// An isolate ends with its line, so each line needs its own.
function isolateLines (text) {
  const isolateLine = (line) => (FIELD_LINE.test(line) ? isolateLtr(line) : isolate(line))

  return text.split(/\r?\n/).map(isolateLine).join('\n')
}

function webAddressIn (text) {
  const address = tidyWebAddress(text)

  return webAddressProblem(address) ? null : address
}
