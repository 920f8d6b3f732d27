// Stands where something could not be loaded, and says why.

import { common } from '#strings/common.js'
import { errorText } from '#strings/errors.js'

import { Button } from './button.jsx'
import { EmptyState } from './empty-state.jsx'

export function ErrorState ({ error, onRetry }) {
  if (error.code === 'no_access') {
    return <EmptyState icon='eye-off-outline' title={errorText(error)} hint={common.noAccessHint} />
  }

  return (
    <EmptyState icon='alert-circle-outline' title={common.loadFailed} hint={errorText(error)}>
      {onRetry && <Button kind='secondary' label={common.retry} onPress={onRetry} />}
    </EmptyState>
  )
}
