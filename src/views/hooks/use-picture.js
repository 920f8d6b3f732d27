// Loads a file's thumbnail or preview as `{ uri, error }`. It stops when the picture scrolls away, and
// tries again by itself after a passing failure.

import { SECOND_MS } from '@khizana/common/time.js'
import { useEffect, useState } from 'react'

import { isPassingFailure } from '#core/api/api-error.js'
import { pictureUri } from '#core/content/sources.js'

import { useAccount } from './use-core.js'
import { useOnline } from './use-online.js'

const RETRY_MS = 10 * SECOND_MS
const LOADING = { uri: null, error: null }

export function usePicture ({ file: { id, mime, underLock }, part, enabled = true }) {
  const account = useAccount()
  const online = useOnline()
  const [outcome, setOutcome] = useState(null)

  // A list hands this row to another file without unmounting it.
  const picture = outcome?.id === id ? outcome : LOADING
  const isLoaded = picture.uri !== null

  useEffect(() => {
    if (isLoaded || !enabled) return

    const controller = new AbortController()
    const { signal } = controller
    let cancelRetry = null

    async function load () {
      try {
        const uri = await pictureUri(account, { file: { id, mime, underLock }, part, signal })
        if (!signal.aborted) setOutcome({ id, uri, error: null })
      } catch (error) {
        if (signal.aborted) return

        setOutcome({ id, uri: null, error })
        if (online && isPassingFailure(error)) cancelRetry = account.device.clock.after(RETRY_MS, load)
      }
    }
    load()

    return () => {
      controller.abort()
      cancelRetry?.()
    }
  }, [account, id, mime, underLock, part, enabled, online, isLoaded])

  return picture
}
