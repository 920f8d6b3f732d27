// The gallery backup's screen: its progress, its choices and its failures.

import { useSelector } from 'react-redux'

import { backupStrings } from '#strings/backup.js'
import { isSetUp } from '#views/components/backup/phases.js'
import { Form } from '#views/components/form.jsx'
import { Text } from '#views/components/text.jsx'
import { useDevice } from '#views/hooks/use-core.js'
import { Page } from '#views/layouts/page.jsx'

import { BackupChoices } from './backup-choices.jsx'
import { DeletedNotice, LimitedNotice } from './backup-notices.jsx'
import { FailureList } from './failure-list.jsx'
import { ProgressCard } from './progress-card.jsx'
import { RecheckRow } from './recheck-row.jsx'

export function BackupPage () {
  const { platform } = useDevice()
  const backupIsSetUp = useSelector((state) => isSetUp(state.backup.phase))

  return (
    <Page back scroll title={backupStrings.title}>
      <ProgressCard />
      {backupIsSetUp && <LimitedNotice />}
      <BackupChoices />
      {backupIsSetUp && (
        <>
          <DeletedNotice />
          <FailureList />
          <RecheckRow />
        </>
      )}
      {platform === 'ios' && (
        <Form><Text variant='caption' tone='secondary'>{backupStrings.iosLimits}</Text></Form>
      )}
    </Page>
  )
}
