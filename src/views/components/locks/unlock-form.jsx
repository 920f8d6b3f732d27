// Takes a locked folder's password and opens it.

import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { folderQuery } from '#core/files/queries.js'
import { folderLockStrings } from '#strings/folder-locks.js'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { Text } from '#views/components/text.jsx'
import { useAccount } from '#views/hooks/use-core.js'

import { ForgottenPasswordSheet } from './forgotten-password-sheet.jsx'
import { PasswordField } from './password-field.jsx'
import { usePasswordForm } from './use-password-form.js'

export function UnlockForm ({ folderId, autoFocus, onUnlocked, onDeleted }) {
  const { api, folderLocks } = useAccount()
  const { data: folder } = useQuery(folderQuery({ api, folderId }))
  const [forgotten, setForgotten] = useState(false)

  const { fieldProps, submit, busy } = usePasswordForm({
    run: (password) => folderLocks.unlock({ folderId, password }),
    onDone () {
      fieldProps.onChangeText('')
      onUnlocked?.()
    }
  })

  return (
    <Form>
      <Text tone='secondary'>{folderLockStrings.unlockHint(folder?.name)}</Text>
      <PasswordField
        {...fieldProps}
        autoFocus={autoFocus}
        label={folderLockStrings.password}
        hint={folderLockStrings.staysOpen}
        enterKeyHint='go'
      />
      <Button label={folderLockStrings.unlock} busy={busy} onPress={submit} />
      {folder?.can.own && (
        <Button kind='text' label={folderLockStrings.forgot} onPress={() => setForgotten(true)} />
      )}
      {forgotten && folder && (
        <ForgottenPasswordSheet folder={folder} onDeleted={onDeleted} onClose={() => setForgotten(false)} />
      )}
    </Form>
  )
}
