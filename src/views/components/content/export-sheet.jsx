// Saves a file's original to the phone, or sends it to another app.

import { mediaKind } from '@khizana/common/media-kind.js'

import { isolate } from '#strings/format.js'
import { Sheet } from '#views/components/sheet.jsx'
import { useAccount } from '#views/hooks/use-core.js'

import { HandOutChoices } from './hand-out-choices.jsx'
import { useHandOut } from './use-hand-out.js'

export function ExportSheet ({ file, onClose }) {
  const { outbox } = useAccount()
  const handOut = useHandOut({ prepare: (transfer) => outbox.prepareFile({ file, ...transfer }), onClose })
  const destinations = mediaKind(file.mime) ? ['gallery', 'files', 'app'] : ['files', 'app']

  return (
    <Sheet title={isolate(file.name)} onClose={handOut.dismiss}>
      <HandOutChoices handOut={handOut} destinations={destinations} sizeBytes={file.sizeBytes} />
    </Sheet>
  )
}
