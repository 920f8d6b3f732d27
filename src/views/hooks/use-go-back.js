// Returns to the page that this one was opened from.

import { useCallback } from 'react'
import { useNavigate } from 'react-router-native'

export function useGoBack () {
  const navigate = useNavigate()

  return useCallback(() => navigate(-1), [navigate])
}
