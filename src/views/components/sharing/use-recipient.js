// The ID being typed into the Share sheet, and whose it is.

import { PUBLIC_ID_LENGTH } from '@khizana/common/limits.js'
import { isPublicId, tidyPublicId } from '@khizana/common/public-id.js'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { personQuery } from '#core/sharing/queries.js'
import { errorText } from '#strings/errors.js'
import { shareStrings } from '#strings/sharing.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useMe } from '#views/hooks/use-me.js'

export function useRecipient () {
  const { api } = useAccount()
  const me = useMe()
  const [typed, setTyped] = useState('')
  const [insisted, setInsisted] = useState(false)

  const tidy = tidyPublicId(typed)
  const publicId = isPublicId(tidy) ? tidy : null
  const isAnothers = publicId !== null && publicId !== me.publicId
  const lookUp = useQuery({ ...personQuery({ api, publicId }), enabled: isAnothers })

  function type (text) {
    setTyped(text)
    setInsisted(false)
  }

  // For a press of Share before a name is known: it says what is missing, or looks again.
  function insist () {
    setInsisted(true)
    if (lookUp.isError) lookUp.refetch()
  }

  // An ID that is still being typed is not wrong yet.
  function problem () {
    if (publicId === me.publicId) return errorText({ code: 'self_share' })
    if (lookUp.error) return errorText(lookUp.error)
    if (!publicId && (insisted || tidy.length >= PUBLIC_ID_LENGTH)) return shareStrings.incompleteId

    return null
  }

  return {
    typed,
    publicId,
    name: lookUp.data?.displayName,
    lookingUp: lookUp.isFetching,
    problem: problem(),
    type,
    insist
  }
}
