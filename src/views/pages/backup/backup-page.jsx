// The gallery backup's screen: its progress, its choices and its failures.

import { useSelector } from 'react-redux'

import { backupStrings } from '#strings/backup.js'
import { common } from '#strings/common.js'
import { Form } from '#views/components/form.jsx'
import { Notice } from '#views/components/notice.jsx'
import { Text } from '#views/components/text.jsx'
import { useDevice } from '#views/hooks/use-core.js'
import { Page } from '#views/layouts/page.jsx'

import { BackupChoices } from './backup-choices.jsx'
import { BackupNotices } from './backup-notices.jsx'
import { FailureList } from './failure-list.jsx'
import { ProgressCard } from './progress-card.jsx'

export function BackupPage () {
  const { platform, linking } = useDevice()
  const isOn = useSelector((state) => state.backup.isOn)
  const isDenied = useSelector((state) => state.backup.phase === 'denied')
  const isWorking = isOn && !isDenied
  const openSettings = { label: common.openSettings, kind: 'primary', onPress: linking.openSettings }

  return (
    <Page back scroll title={backupStrings.title}>
      {isDenied
        ? <Notice icon='image-off-outline' tone='error' text={backupStrings.denied} action={openSettings} />
        : <ProgressCard />}
      {isWorking && <BackupNotices />}
      <BackupChoices />
      {isWorking && <FailureList />}
      {platform === 'ios' && (
        <Form><Text variant='caption' tone='secondary'>{backupStrings.iosLimits}</Text></Form>
      )}
    </Page>
  )
}
