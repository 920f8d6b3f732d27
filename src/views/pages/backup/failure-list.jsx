// The photos and videos that could not be backed up, each with its cause and Retry.

import { useSelector } from 'react-redux'

import { backupStrings } from '#strings/backup.js'
import { actionStrings } from '#strings/item-actions.js'
import { transferStrings } from '#strings/transfers.js'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { SectionTitle } from '#views/components/section-title.jsx'
import { Text } from '#views/components/text.jsx'
import { UploadRow } from '#views/components/uploads/upload-row.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'

export function FailureList () {
  const { backup } = useAccount()
  const failures = useSelector((state) => state.backup.failures)
  const failedCount = useSelector((state) => state.backup.failedCount)
  const cardOffersRetry = useSelector((state) => state.backup.phase === 'incomplete')
  const retry = useAction({ run: backup.retryFailed })
  if (failedCount === 0) return null

  return (
    <>
      <SectionTitle>{backupStrings.failed(failedCount)}</SectionTitle>
      {failedCount > 1 && !cardOffersRetry && (
        <Form><Button kind='secondary' label={transferStrings.retryAll} onPress={() => retry.start()} /></Form>
      )}
      {failures.map((failure) => (
        <UploadRow key={failure.key} upload={failure} onRetry={() => retry.start(failure.key)} />
      ))}
      {failedCount > failures.length && (
        <Form>
          <Text variant='caption' tone='secondary'>{actionStrings.andMore(failedCount - failures.length)}</Text>
        </Form>
      )}
    </>
  )
}
