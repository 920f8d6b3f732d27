// Asks what to do with a picked file whose content is already in its folder.

import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { transferStrings } from '#strings/transfers.js'
import { space } from '#styles/tokens.js'
import { Dialog } from '#views/components/dialog.jsx'
import { SwitchRow } from '#views/components/switch-row.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useUploadFace } from '#views/hooks/use-upload-face.js'

export function DuplicateDialog () {
  const transfers = useSelector((state) => state.uploads.transfers)
  const duplicates = transfers.filter((transfer) => transfer.status === 'duplicate')

  return duplicates.length > 0 && <Question duplicates={duplicates} />
}

function Question ({ duplicates }) {
  const { uploads } = useAccount()
  const { name } = useUploadFace(duplicates[0])
  const [isForAll, setIsForAll] = useState(false)
  const hasOthers = useSelector((state) => state.uploads.transfers.length > 1)
  const answering = useAction({ run: uploads.answerDuplicate })
  const answer = (keepBoth) => answering.start({ key: duplicates[0].key, keepBoth, isForAll })

  return (
    <Dialog
      title={transferStrings.duplicateTitle}
      message={transferStrings.duplicate(name)}
      onClose={() => answer(false)}
      actions={[
        { label: transferStrings.keepBoth, onPress: () => answer(true) },
        { label: transferStrings.skip, onPress: () => answer(false) }
      ]}
    >
      {hasOthers && (
        <SwitchRow
          title={transferStrings.sameForAll}
          value={isForAll}
          onChange={setIsForAll}
          divider={false}
          style={styles.forAll}
        />
      )}
    </Dialog>
  )
}

const styles = StyleSheet.create({
  forAll: { marginHorizontal: -space.md }
})
