// The progress of what is being uploaded by hand, above the tabs. It opens the list of uploads.

import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectUploadSummary } from '#core/uploads/slice.js'
import { formatPercent } from '#strings/format.js'
import { transferStrings } from '#strings/transfers.js'
import { ProgressStrip } from '#views/components/progress-strip.jsx'

import { useCause } from './use-cause.js'

export function TransferStrip () {
  const navigate = useNavigate()
  const { openCount, failedCount, fraction, waitReason } = useSelector(selectUploadSummary)
  const openList = () => navigate('/transfers')

  if (openCount > 0) {
    return (
      <ProgressStrip
        title={transferStrings.summary({ openCount, waitReason })}
        detail={formatPercent(fraction)}
        fraction={fraction}
        onPress={openList}
      />
    )
  }

  return failedCount > 0 && <FailureStrip failedCount={failedCount} onPress={openList} />
}

function FailureStrip ({ failedCount, onPress }) {
  const cause = useCause(useSelector((state) => state.uploads.transfers))

  return (
    <ProgressStrip
      title={transferStrings.failed(failedCount)}
      detail={cause ?? transferStrings.showCauses}
      tone='error'
      onPress={onPress}
    />
  )
}
