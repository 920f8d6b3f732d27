// Takes a recipient and their permissions, and gives them the item.

import { VIEW_ONLY } from '@khizana/common/permissions.js'
import { useState } from 'react'
import { Keyboard } from 'react-native'

import { SHARE_KEYS } from '#core/sharing/queries.js'
import { common } from '#strings/common.js'
import { errorText } from '#strings/errors.js'
import { shareStrings } from '#strings/sharing.js'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'

import { PermissionSwitches } from './permission-switches.jsx'
import { RecipientField } from './recipient-field.jsx'

/** `recipient` comes from `useRecipient`, and `shares` are the item's participants. */
export function ShareForm ({ item, recipient, shares, grantable }) {
  const { api, uid } = useAccount()
  const [switched, setSwitched] = useState({})

  // Sharing again with the same person replaces what they were given, so the switches start from that.
  const given = shares.find(({ granteePublicId, grantedByUid, inherited }) => {
    return granteePublicId === recipient.publicId && grantedByUid === uid && !inherited
  })
  const perms = { ...VIEW_ONLY, ...given?.perms, ...switched }
  const submitLabel = given ? shareStrings.savePermissions : common.share

  const share = useAction({
    run: () => api.sharing.share({ item, publicId: recipient.publicId, perms }),
    stale: SHARE_KEYS,
    done: ({ granteeName }) => shareStrings.shared(granteeName),
    onDone: startAfresh,
    inlineError: true
  })

  function startAfresh () {
    Keyboard.dismiss()
    recipient.type('')
    setSwitched({})
  }

  function type (text) {
    recipient.type(text)
    if (share.error) share.reset()
  }

  // Nothing goes to an ID whose owner's name has not been shown: one wrong letter is a stranger.
  function submit () {
    if (recipient.name) share.start()
    else recipient.insist()
  }

  return (
    <>
      <Form>
        <RecipientField recipient={recipient} error={share.error && errorText(share.error)} onType={type} />
      </Form>
      <PermissionSwitches
        itemType={item.type}
        perms={perms}
        grantable={grantable}
        onChange={(change) => setSwitched({ ...switched, ...change })}
      />
      <Form>
        <Button label={submitLabel} busy={share.busy || recipient.lookingUp} onPress={submit} />
      </Form>
    </>
  )
}
