// The fields that set or change a folder's password. It is typed twice, since it cannot be recovered.

import { tidyPassword } from '@khizana/common/folder-password.js'
import { useEffect, useRef, useState } from 'react'

import { folderLockStrings, passwordErrorText } from '#strings/folder-locks.js'
import { useAction } from '#views/hooks/use-action.js'

import { lengthProblem } from './use-password-form.js'

const ABOUT_CURRENT_PASSWORD = ['wrong_password', 'folder_blocked']

/** `run` is given `{ password }`, and `currentPassword` when `changing`. The rest is `useAction`'s. */
export function useNewPasswordForm ({ changing, ...actionOptions }) {
  const [typed, setTyped] = useState({ currentPassword: '', password: '', repeated: '' })
  const [problems, setProblems] = useState({})
  const inputs = useRef({})
  const save = useAction({ ...actionOptions, inlineError: true })

  const errors = save.error ? besideItsField(save.error) : problems
  const firstInvalid = Object.keys(errors).find((name) => errors[name])
  useEffect(() => { inputs.current[firstInvalid]?.focus() }, [firstInvalid])

  function submit () {
    const { currentPassword, password, repeated } = typed
    const found = {
      currentPassword: changing && lengthProblem(currentPassword),
      password: lengthProblem(password),
      repeated: tidyPassword(repeated) !== tidyPassword(password) && folderLockStrings.mismatch
    }
    setProblems(found)
    if (Object.values(found).some(Boolean) || save.busy) return

    save.start(changing ? { password, currentPassword } : { password })
  }

  function fieldProps (name, { next } = {}) {
    return {
      ref: (input) => { inputs.current[name] = input },
      value: typed[name],
      error: errors[name],
      enterKeyHint: next ? 'next' : 'done',
      submitBehavior: 'submit',
      onSubmitEditing: next ? () => inputs.current[next].focus() : submit,
      onChangeText (text) {
        setTyped((before) => ({ ...before, [name]: text }))
        setProblems({})
        if (save.error) save.reset()
      }
    }
  }

  return { fieldProps, submit, busy: save.busy, changed: Object.values(typed).some(Boolean) }
}

// Any other failure goes under the last field, next to the button.
function besideItsField (error) {
  const name = ABOUT_CURRENT_PASSWORD.includes(error.code) ? 'currentPassword' : 'repeated'

  return { [name]: passwordErrorText(error) }
}
