// Shows a passing message, with at most one action: `{ label, onPress }`.

import { useCallback } from 'react'
import { useDispatch } from 'react-redux'

import { showToast } from '#core/toasts/slice.js'

export function useToast () {
  const dispatch = useDispatch()

  return useCallback((text, action) => { dispatch(showToast({ text, action })) }, [dispatch])
}
