// A value as it stood when it last stopped changing, so that typing makes one request, not many.

import { useEffect, useState } from 'react'

import { useDevice } from './use-core.js'

const PAUSE_MS = 200

export function useSettled (value) {
  const { clock } = useDevice()
  const [settled, setSettled] = useState(value)

  useEffect(() => clock.after(PAUSE_MS, () => setSettled(value)), [clock, value])

  return settled
}
