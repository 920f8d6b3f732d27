// Finds a video's source and follows its player. After a failure it goes on from where it stopped,
// by itself when the connection returns.

import { SECOND_MS } from '@khizana/common/time.js'
import { useEffect, useRef, useState } from 'react'

import { videoSource } from '#core/content/sources.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useOnline } from '#views/hooks/use-online.js'

const FINDING = { step: 'finding' }
const FAILED = { step: 'failed' }

/** Its `step` is 'finding', 'loading', 'playing' or 'failed'. */
export function usePlayback ({ id, mime }) {
  const account = useAccount()
  const online = useOnline()
  const positionMs = useRef(0)
  const [{ step, source, isStreamed }, setState] = useState(FINDING)

  const moveTo = (nextStep) => setState((last) => ({ ...last, step: nextStep }))

  useEffect(() => {
    if (step !== 'finding') return

    function load (found) {
      setState({ ...found, step: 'loading', source: { ...found.source, startPosition: positionMs.current } })
    }
    videoSource(account, { id, mime }).then(load, () => setState(FAILED))
  }, [account, id, mime, step])

  useEffect(() => {
    if (online) setState((last) => last.step === 'failed' ? FINDING : last)
  }, [online])

  return {
    step,
    needsConnection: isStreamed && !online && step !== 'playing',
    retry: () => setState(FINDING),
    playerProps: {
      source,
      onLoad: () => moveTo('playing'),
      onError: () => moveTo('failed'),
      onProgress: ({ currentTime }) => { positionMs.current = Math.floor(currentTime * SECOND_MS) }
    }
  }
}
