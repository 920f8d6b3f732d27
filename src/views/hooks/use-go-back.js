// Returns to the page that this one was opened from. A tab has none.

import { useCallback } from 'react'
import { useNavigate } from 'react-router-native'

import { usePageStack } from '#views/navigation/use-page-stack.js'

export function useGoBack () {
  const navigate = useNavigate()
  const hasPageBehind = usePageStack().length > 1

  return useCallback(() => {
    if (hasPageBehind) navigate(-1)
  }, [hasPageBehind, navigate])
}
