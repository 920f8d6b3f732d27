// A field for a folder's password, with a button that shows what was typed.

import { useState } from 'react'

import { folderLockStrings } from '#strings/folder-locks.js'
import { Field } from '#views/components/field.jsx'
import { IconButton } from '#views/components/icon-button.jsx'

// iOS offers no Arabic keyboard in a hidden field, so showing it is also how to type Arabic letters.
export function PasswordField ({ label, ...fieldProps }) {
  const [hidden, setHidden] = useState(true)

  const toggle = (
    <IconButton
      icon={hidden ? 'eye-outline' : 'eye-off-outline'}
      tone='secondary'
      label={hidden ? folderLockStrings.show(label) : folderLockStrings.hide(label)}
      onPress={() => setHidden(!hidden)}
    />
  )

  return (
    <Field
      {...fieldProps}
      label={label}
      secureTextEntry={hidden}
      autoCapitalize='none'
      autoComplete='off'
      autoCorrect={false}
      end={toggle}
    />
  )
}
