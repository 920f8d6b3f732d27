// Sets or changes a folder's password. It is typed twice, since it cannot be recovered.

import { tidyPassword } from '@khizana/common/folder-password.js'
import { useRef, useState } from 'react'

import { folderLockStrings, passwordErrorText } from '#strings/folder-locks.js'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { Text } from '#views/components/text.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'

import { PasswordField } from './password-field.jsx'
import { lengthProblem } from './use-password-form.js'

const WORDS = {
  setting: {
    title: folderLockStrings.setTitle,
    field: folderLockStrings.password,
    button: folderLockStrings.set,
    done: folderLockStrings.locked
  },
  changing: {
    title: folderLockStrings.manageTitle,
    field: folderLockStrings.newPassword,
    button: folderLockStrings.change,
    done: folderLockStrings.changed
  }
}

function findProblems ({ currentPassword, password, repeated }) {
  return {
    currentPassword: currentPassword !== undefined && lengthProblem(currentPassword),
    password: lengthProblem(password),
    repeated: tidyPassword(repeated) !== tidyPassword(password) && folderLockStrings.mismatch
  }
}

function placeFailure ({ error, changing }) {
  const field = changing && error.code !== 'network' ? 'currentPassword' : 'repeated'

  return { [field]: passwordErrorText(error) }
}

export function NewPasswordSheet ({ folder, onClose }) {
  const { folderLocks } = useAccount()
  const changing = folder.locked
  const words = changing ? WORDS.changing : WORDS.setting
  const [typed, setTyped] = useState({ currentPassword: changing ? '' : undefined, password: '', repeated: '' })
  const [problems, setProblems] = useState({})
  const passwordInput = useRef(null)
  const repeatedInput = useRef(null)

  const save = useAction({
    run: () => folderLocks.setPassword({ folderId: folder.id, ...typed }),
    done: words.done,
    onDone: () => onClose(),
    inlineError: true
  })
  const errors = save.error ? placeFailure({ error: save.error, changing }) : problems

  function submit () {
    const found = findProblems(typed)
    setProblems(found)
    if (!Object.values(found).some(Boolean) && !save.busy) save.start()
  }

  function fieldProps (name, nextInput) {
    return {
      value: typed[name],
      error: errors[name],
      enterKeyHint: nextInput ? 'next' : 'done',
      submitBehavior: 'submit',
      onSubmitEditing: nextInput ? () => nextInput.current.focus() : submit,
      onChangeText (text) {
        setTyped((before) => ({ ...before, [name]: text }))
        setProblems({})
        if (save.error) save.reset()
      }
    }
  }

  return (
    <Sheet title={words.title(folder.name)} guarded={typed.password !== ''} onClose={onClose}>
      <Form>
        {changing && (
          <PasswordField
            {...fieldProps('currentPassword', passwordInput)}
            autoFocus
            label={folderLockStrings.currentPassword}
          />
        )}
        <PasswordField
          {...fieldProps('password', repeatedInput)}
          ref={passwordInput}
          autoFocus={!changing}
          label={words.field}
          hint={folderLockStrings.length}
        />
        <PasswordField {...fieldProps('repeated')} ref={repeatedInput} label={folderLockStrings.repeatPassword} />
        <Text variant='label'>{folderLockStrings.noRecovery}</Text>
        <Button label={words.button} busy={save.busy} onPress={submit} />
      </Form>
    </Sheet>
  )
}
