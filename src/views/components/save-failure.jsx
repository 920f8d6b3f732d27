// Says why something could not be saved to the phone. A refused gallery leads to the settings.

import { common } from '#strings/common.js'
import { errorText } from '#strings/errors.js'
import { exportStrings } from '#strings/viewer.js'
import { useDevice } from '#views/hooks/use-core.js'

import { Notice } from './notice.jsx'

export function SaveFailure ({ error }) {
  const { linking } = useDevice()
  if (error.code !== 'denied') return <Notice icon='alert-circle-outline' tone='error' text={errorText(error)} />

  const action = { label: common.openSettings, onPress: linking.openSettings }
  return <Notice text={exportStrings.galleryDenied} action={action} />
}
