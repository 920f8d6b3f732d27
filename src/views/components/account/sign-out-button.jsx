// The way out of a screen that stands in front of the whole app.

import { useState } from 'react'

import { signOutStrings } from '#strings/account.js'
import { Button } from '#views/components/button.jsx'

import { SignOutDialog } from './sign-out-dialog.jsx'

export function SignOutButton () {
  const [asking, setAsking] = useState(false)

  return (
    <>
      <Button kind='text' label={signOutStrings.signOut} onPress={() => setAsking(true)} />
      {asking && <SignOutDialog onClose={() => setAsking(false)} />}
    </>
  )
}
