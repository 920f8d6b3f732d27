// The one button that gets a stopped backup going again.

import { useSelector } from 'react-redux'

import { common } from '#strings/common.js'
import { transferStrings } from '#strings/transfers.js'
import { Button } from '#views/components/button.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'

export function NextStep () {
  const { backup, device } = useAccount()
  const phase = useSelector((state) => state.backup.phase)
  const failedCount = useSelector((state) => state.backup.failedCount)
  const runAgain = useAction({ run: backup.run })
  const retryFailed = useAction({ run: backup.retryFailed })
  const retryLabel = failedCount > 1 ? transferStrings.retryAll : common.retry

  switch (phase) {
    case 'denied':
      return <Button label={common.openSettings} onPress={device.linking.openSettings} />
    case 'scanFailed':
      return <Button label={common.retry} onPress={runAgain.start} />
    case 'incomplete':
      return <Button label={retryLabel} onPress={retryFailed.start} />
    default:
      return null
  }
}
