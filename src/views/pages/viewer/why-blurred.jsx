// Says that a sharper picture is on its way, or that it waits for the connection.

import { isPassingFailure } from '#core/api/api-error.js'
import { viewerStrings } from '#strings/viewer.js'
import { useSlow } from '#views/hooks/use-slow.js'

import { StageLabel } from './stage-label.jsx'

export function WhyBlurred ({ error }) {
  const isSlow = useSlow()
  if (error) return isPassingFailure(error) && <StageLabel text={viewerStrings.lowQuality} />

  return isSlow && <StageLabel text={viewerStrings.sharpening} />
}
