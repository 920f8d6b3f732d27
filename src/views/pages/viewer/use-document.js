// Opens a PDF or a text file in the document page, and follows what that page answers.

import { SECOND_MS } from '@khizana/common/time.js'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { PixelRatio } from 'react-native'

import { sendDocument } from '#core/content/send-document.js'
import { openReader } from '#core/content/sources.js'
import { colors } from '#styles/tokens.js'
import { textStyles } from '#styles/type.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useOnline } from '#views/hooks/use-online.js'

const OPENING = { step: 'opening', receivedBytes: 0 }
const UNREADABLE = { step: 'unreadable' }
// A web view too old for the page's script never answers.
const PAGE_START_MS = 20 * SECOND_MS

/** Its `step` is 'opening', 'needsPassword', 'shown', 'unreadable' or 'failed' (with an `error`). */
export function useDocument (file) {
  const account = useAccount()
  const online = useOnline()
  const webView = useRef(null)
  const [pageIsReady, setPageIsReady] = useState(false)
  const [state, setState] = useState(OPENING)

  const update = (change) => setState((last) => ({ ...last, ...change }))
  const post = (message) => webView.current?.postMessage(JSON.stringify(message))

  const open = useEffectEvent(async (signal) => {
    const fontSize = `${textStyles.body.fontSize * PixelRatio.getFontScale()}px`
    const look = { backgroundColor: colors.surface, color: colors.text, fontSize }

    try {
      const onProgress = (receivedBytes) => update({ receivedBytes })
      const read = await openReader(account, { file, signal, onProgress })
      await sendDocument({ file, read, look, post, signal })
    } catch (error) {
      if (!signal.aborted) update({ step: 'failed', error })
    }
  })

  const waitsForPage = !pageIsReady && state.step === 'opening'
  useEffect(() => {
    if (waitsForPage) return account.device.clock.after(PAGE_START_MS, () => setState(UNREADABLE))
  }, [account, waitsForPage])

  const shouldOpen = pageIsReady && state.step === 'opening'
  useEffect(() => {
    if (!shouldOpen) return

    const controller = new AbortController()
    open(controller.signal)

    return () => controller.abort()
  }, [shouldOpen])

  useEffect(() => {
    if (online) setState((last) => last.step === 'failed' ? OPENING : last)
  }, [online])

  function onMessage (text) {
    const { kind, ...details } = JSON.parse(text)

    if (kind === 'ready') setPageIsReady(true)
    else if (kind === 'page') update({ page: details })
    else update({ step: kind, ...details })
  }

  function tryPassword (password) {
    update({ wasWrong: false })
    post({ kind: 'password', password })
  }

  // An unreadable document has no web view, and the new one will say when it is ready.
  function retry () {
    if (state.step === 'unreadable') setPageIsReady(false)
    setState(OPENING)
  }

  return {
    ...state,
    tryPassword,
    retry,
    webViewProps: { ref: webView, onMessage, onError: () => setState(UNREADABLE) }
  }
}
