// Downloads something through the outbox and hands it to the phone or to another app. The download is
// kept until the sheet closes, so a cancelled system dialog does not cost a second one.

import { useEffect, useRef, useState } from 'react'

import { exportStrings } from '#strings/viewer.js'
import { useToast } from '#views/hooks/use-toast.js'

const CHOOSING = { step: 'choosing' }

/** `prepare({ signal, onProgress })` gives the outbox's copy. */
export function useHandOut ({ prepare, onClose }) {
  const toast = useToast()
  const [state, setState] = useState(CHOOSING)
  const job = useRef({ controller: null, copy: null }).current

  useEffect(() => () => {
    job.controller?.abort()
    job.copy?.discard()
  }, [job])

  async function sendTo (destination) {
    job.controller = new AbortController()
    const { signal } = job.controller
    const onProgress = (receivedBytes) => setState({ step: 'downloading', receivedBytes })

    try {
      onProgress(0)
      job.copy ??= await prepare({ signal, onProgress })
      if (signal.aborted) return discard()

      setState({ step: 'delivering' })
      const delivered = await job.copy.deliver(destination)
      if (!delivered) return setState(CHOOSING)

      if (exportStrings.delivered[destination]) toast(exportStrings.delivered[destination])
      onClose()
    } catch (error) {
      setState(signal.aborted ? CHOOSING : { ...CHOOSING, error })
    }
  }

  function discard () {
    job.copy?.discard()
    job.copy = null
    setState(CHOOSING)
  }

  // A stray tap beside the sheet must not throw a long download away.
  function dismiss () {
    if (state.step !== 'downloading') onClose()
  }

  return { ...state, sendTo, discard, dismiss, cancel: () => job.controller.abort() }
}
