// A form that takes a folder's existing password, and says how many tries are left.

import { hasPasswordLength } from '@khizana/common/folder-password.js'

import { folderLockStrings, passwordErrorText } from '#strings/folder-locks.js'
import { useFieldForm } from '#views/hooks/use-field-form.js'

export function lengthProblem (password) {
  return !hasPasswordLength(password) && folderLockStrings.length
}

export function usePasswordForm (actionOptions) {
  return useFieldForm({
    ...actionOptions,
    // Spaces are part of a password.
    tidy: (typed) => typed,
    problemWith: lengthProblem,
    describeError: passwordErrorText
  })
}
