// The files that are being uploaded by hand, and those that failed.

import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { transferStrings } from '#strings/transfers.js'
import { Button } from '#views/components/button.jsx'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { Form } from '#views/components/form.jsx'
import { UnlockForm } from '#views/components/locks/unlock-form.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { UploadRow } from '#views/components/uploads/upload-row.jsx'
import { useAccount } from '#views/hooks/use-core.js'
import { Page } from '#views/layouts/page.jsx'

const keyOf = (transfer) => transfer.key

export function TransfersPage () {
  const { uploads } = useAccount()
  const { transfers, waitReason } = useSelector((state) => state.uploads)
  const [isCancelling, setIsCancelling] = useState(false)
  const [folderToUnlock, setFolderToUnlock] = useState(null)
  const failed = transfers.filter((transfer) => transfer.status === 'failed')

  function retry (chosen) {
    uploads.retry(chosen.filter((transfer) => !transfer.lockedFolderId).map(keyOf))
    setFolderToUnlock(chosen.find((transfer) => transfer.lockedFolderId)?.lockedFolderId)
  }

  function retryUnlocked () {
    uploads.retry(failed.filter((transfer) => transfer.lockedFolderId === folderToUnlock).map(keyOf))
    setFolderToUnlock(null)
  }

  function cancelAll () {
    uploads.cancel(transfers.map(keyOf))
    setIsCancelling(false)
  }

  if (transfers.length === 0) {
    return (
      <Page back title={transferStrings.title}>
        <EmptyState icon='cloud-upload-outline' title={transferStrings.empty} hint={transferStrings.emptyHint} />
      </Page>
    )
  }

  const renderRow = ({ item }) => (
    <UploadRow
      upload={item}
      waitReason={waitReason}
      onRetry={() => retry([item])}
      onCancel={() => uploads.cancel([item.key])}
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
      <FlashList data={transfers} keyExtractor={keyOf} renderItem={renderRow} />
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
