// Asks for a protected PDF's password, which goes to the document page and never to the server.

import { useState } from 'react'
import { ScrollView } from 'react-native'

import { common } from '#strings/common.js'
import { viewerStrings } from '#strings/viewer.js'
import { Button } from '#views/components/button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { Form } from '#views/components/form.jsx'
import { PasswordField } from '#views/components/locks/password-field.jsx'

export function PdfPasswordForm ({ wasWrong, onSubmit }) {
  const [password, setPassword] = useState('')
  const submit = () => onSubmit(password)

  return (
    <ScrollView keyboardShouldPersistTaps='handled'>
      <EmptyState icon='file-lock-outline' title={viewerStrings.protectedPdf} />
      <Form>
        <PasswordField
          autoFocus
          label={viewerStrings.password}
          value={password}
          error={wasWrong && viewerStrings.wrongPassword}
          onChangeText={setPassword}
          onSubmitEditing={submit}
        />
        <Button label={common.open} disabled={password === ''} onPress={submit} />
      </Form>
    </ScrollView>
  )
}
