// Turns true once a component has been mounted for long enough that a person notices the wait.

import { useEffect, useState } from 'react'

import { useDevice } from './use-core.js'

// Work that ends sooner than this would only flash its dialog.
const SLOW_AFTER_MS = 300

export function useSlow () {
  const { clock } = useDevice()
  const [slow, setSlow] = useState(false)

  useEffect(() => clock.after(SLOW_AFTER_MS, () => setSlow(true)), [clock])

  return slow
}
