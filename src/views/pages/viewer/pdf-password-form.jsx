// Asks for a protected PDF's password, which goes to the document page and never to the server.

import { useState } from 'react'

import { common } from '#strings/common.js'
import { errorText } from '#strings/errors.js'
import { viewerStrings } from '#strings/viewer.js'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { PasswordField } from '#views/components/locks/password-field.jsx'
import { Notice } from '#views/components/notice.jsx'

export function PdfPasswordForm ({ wasWrong, onSubmit }) {
  const [password, setPassword] = useState('')
  const submit = () => onSubmit(password)

  return (
    <>
      <Notice icon='file-lock-outline' text={viewerStrings.protectedPdf} />
      <Form>
        <PasswordField
          autoFocus
          label={viewerStrings.password}
          value={password}
          error={wasWrong && errorText({ code: 'wrong_password' })}
          onChangeText={setPassword}
          onSubmitEditing={submit}
        />
        <Button label={common.open} disabled={password === ''} onPress={submit} />
      </Form>
    </>
  )
}
