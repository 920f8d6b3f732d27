// The files that are being uploaded by hand, and those that failed.

import { useState } from 'react'
import { useSelector } from 'react-redux'

import { transferStrings } from '#strings/transfers.js'
import { Button } from '#views/components/button.jsx'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { Form } from '#views/components/form.jsx'
import { List } from '#views/components/list.jsx'
import { UnlockForm } from '#views/components/locks/unlock-form.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { UploadRow } from '#views/components/uploads/upload-row.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'
import { Page } from '#views/layouts/page.jsx'

const keyOf = (transfer) => transfer.key

export function TransfersPage () {
  const { uploads } = useAccount()
  const { transfers, finished, waitReason } = useSelector((state) => state.uploads)
  const [isCancelling, setIsCancelling] = useState(false)
  const [folderToUnlock, setFolderToUnlock] = useState(null)
  const sendAgain = useAction({ run: (chosen) => uploads.retry(chosen.map(keyOf)) })
  const cancel = useAction({ run: (chosen) => uploads.cancel(chosen.map(keyOf)) })
  const failed = transfers.filter((transfer) => transfer.status === 'failed')

  function retry (chosen) {
    sendAgain.start(chosen.filter((transfer) => !transfer.lockedFolderId))
    setFolderToUnlock(chosen.find((transfer) => transfer.lockedFolderId)?.lockedFolderId)
  }

  function retryUnlocked () {
    sendAgain.start(failed.filter((transfer) => transfer.lockedFolderId === folderToUnlock))
    setFolderToUnlock(null)
  }

  function cancelAll () {
    cancel.start(transfers)
    setIsCancelling(false)
  }

  if (transfers.length === 0) return <NoTransfers finishedCount={finished.count} />

  const renderRow = ({ item }) => (
    <UploadRow
      upload={item}
      waitReason={waitReason}
      onRetry={() => retry([item])}
      onCancel={() => cancel.start([item])}
    />
  )

  return (
    <Page
      back
      title={transferStrings.title}
      actions={<Button kind='dangerText' label={transferStrings.cancelAll} onPress={() => setIsCancelling(true)} />}
      footer={failed.length > 1 && (
        <Form><Button kind='secondary' label={transferStrings.retryAll} onPress={() => retry(failed)} /></Form>
      )}
    >
      <List data={transfers} keyExtractor={keyOf} renderItem={renderRow} />
      {isCancelling && (
        <ConfirmDialog
          danger
          title={transferStrings.cancelAllTitle}
          message={transferStrings.cancelAllMessage}
          confirmLabel={transferStrings.confirmCancelAll}
          cancelLabel={transferStrings.keepUploading}
          onConfirm={cancelAll}
          onClose={() => setIsCancelling(false)}
        />
      )}
      {folderToUnlock && (
        <Sheet title={transferStrings.unlock} onClose={() => setFolderToUnlock(null)}>
          <UnlockForm
            autoFocus
            folderId={folderToUnlock}
            onUnlocked={retryUnlocked}
            onDeleted={retryUnlocked}
          />
        </Sheet>
      )}
    </Page>
  )
}

function NoTransfers ({ finishedCount }) {
  const state = finishedCount > 0
    ? { icon: 'cloud-check-outline', title: transferStrings.finished(finishedCount) }
    : { icon: 'cloud-upload-outline', title: transferStrings.empty, hint: transferStrings.emptyHint }

  return <Page back scroll title={transferStrings.title}><EmptyState {...state} /></Page>
}
