// Sets or changes a folder's password.

import { folderLockStrings } from '#strings/folder-locks.js'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { Text } from '#views/components/text.jsx'
import { useAccount } from '#views/hooks/use-core.js'

import { PasswordField } from './password-field.jsx'
import { useNewPasswordForm } from './use-new-password-form.js'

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

export function NewPasswordSheet ({ folder, onClose }) {
  const { folderLocks } = useAccount()
  const changing = folder.locked
  const words = changing ? WORDS.changing : WORDS.setting

  const { fieldProps, submit, busy, changed } = useNewPasswordForm({
    changing,
    run: (passwords) => folderLocks.setPassword({ folderId: folder.id, ...passwords }),
    done: words.done,
    onDone: () => onClose()
  })

  return (
    <Sheet title={words.title(folder.name)} guarded={changed} onClose={onClose}>
      <Form>
        {changing && (
          <PasswordField
            {...fieldProps('currentPassword', { next: 'password' })}
            autoFocus
            label={folderLockStrings.currentPassword}
          />
        )}
        <PasswordField
          {...fieldProps('password', { next: 'repeated' })}
          autoFocus={!changing}
          label={words.field}
          hint={folderLockStrings.length}
        />
        <PasswordField {...fieldProps('repeated')} label={folderLockStrings.repeatPassword} />
        <Text variant='label'>{folderLockStrings.noRecovery}</Text>
        <Button label={words.button} busy={busy} onPress={submit} />
      </Form>
    </Sheet>
  )
}
