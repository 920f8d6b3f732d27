// Downloads something through the outbox and hands it to the phone or to another app. The download is
// kept until the sheet closes, so a cancelled system dialog does not cost a second one.

import { useEffect, useEffectEvent, useRef, useState } from 'react'

import { isPassingFailure } from '#core/api/api-error.js'
import { exportStrings } from '#strings/viewer.js'
import { useOnline } from '#views/hooks/use-online.js'
import { useToast } from '#views/hooks/use-toast.js'

const CHOOSING = { step: 'choosing' }
const WAITING = { step: 'waiting', receivedBytes: 0 }

/**
 * `prepare({ signal, onProgress })` gives the outbox's copy. The result's `step` is 'choosing' (with
 * an `error` after a failure), 'downloading', 'waiting' for a connection, or 'delivering'.
 */
export function useHandOut ({ prepare, onClose }) {
  const toast = useToast()
  const online = useOnline()
  const [state, setState] = useState(CHOOSING)
  const job = useRef({ destination: null, controller: null, copy: null }).current

  // The phone may report a lost network some time after the download has failed from it.
  if (!online && isPassingFailure(state.error)) setState(WAITING)

  async function sendTo (destination) {
    job.destination = destination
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

  function cancel () {
    if (state.step === 'waiting') setState(CHOOSING)
    else job.controller.abort()
  }

  // A stray tap beside the sheet must not throw a long download away.
  function dismiss () {
    if (state.step !== 'downloading') onClose()
  }

  const goOn = useEffectEvent(() => sendTo(job.destination))
  useEffect(() => {
    if (online && state.step === 'waiting') goOn()
  }, [online, state.step])

  useEffect(() => () => {
    job.controller?.abort()
    job.copy?.discard()
  }, [job])

  return { ...state, sendTo, discard, cancel, dismiss }
}
