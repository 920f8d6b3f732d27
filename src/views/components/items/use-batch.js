// The state of a BatchRun, which starts once, on mounting, and stops on unmounting.

import { useEffect, useEffectEvent, useRef, useState } from 'react'

import { TREE_KEYS } from '#core/files/queries.js'
import { runForEach } from '#core/files/run-for-each.js'
import { markStale } from '#core/queries/query-client.js'
import { useAccount } from '#views/hooks/use-core.js'

/** `onDone({ done, results })` is told of those that succeeded, if any did. */
export function useBatch ({ items, run, asksToUnlock, onDone, onClose }) {
  const { queryClient } = useAccount()
  const [controller] = useState(() => new AbortController())
  const [total] = useState(items.length)
  const [count, setCount] = useState(0)
  const [stopped, setStopped] = useState(false)
  const [lock, setLock] = useState(null)
  const [failed, setFailed] = useState([])
  const mounted = useRef(true)

  async function askToUnlock (folderId) {
    const opened = await new Promise((resolve) => setLock({ folderId, answer: resolve }))
    setLock(null)

    return opened
  }

  const start = useEffectEvent(async () => {
    const unlock = asksToUnlock ? askToUnlock : null
    const outcome = await runForEach({ items, run, unlock, onProgress: setCount, signal: controller.signal })

    markStale(queryClient, TREE_KEYS)
    if (outcome.done.length > 0) onDone(outcome)

    setFailed(outcome.failed)
    if (outcome.failed.length === 0 && mounted.current) onClose()
  })

  useEffect(() => {
    start()

    return () => {
      mounted.current = false
      controller.abort()
    }
  }, [controller])

  function stop () {
    controller.abort()
    setStopped(true)
  }

  return { count, total, lock, failed, stopped, stop }
}
