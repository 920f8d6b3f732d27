// Pull to refresh for a query's `refetch`. It spins for a pull only, not for a background refetch.

import { useState } from 'react'
import { RefreshControl } from 'react-native'

import { errorText } from '#strings/errors.js'
import { colors } from '#styles/tokens.js'

import { useToast } from './use-toast.js'

export function useRefreshControl (refetch) {
  const [pulled, setPulled] = useState(false)
  const toast = useToast()

  async function refresh () {
    setPulled(true)
    const result = await refetch()
    setPulled(false)

    if (result?.error) toast(errorText(result.error))
  }

  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={refresh}
      tintColor={colors.secondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  )
}
