// The stand-in phone's connection. Every request and socket passes through here, so that a test can
// change the network under them, watch them, or answer them itself.

import { abortError, networkError } from '#device/device-errors.js'

import { createChannel } from './channel.js'

const STATES = {
  wifi: { connected: true, unmeteredWifi: true },
  meteredWifi: { connected: true, unmeteredWifi: false },
  mobile: { connected: true, unmeteredWifi: false },
  offline: { connected: false, unmeteredWifi: false }
}

// The phone's `fetch` gives no more of a response than this, and only once all of it has come.
async function readAsText (response) {
  const text = await response.text()
  const headers = { get: (name) => response.headers.get(name) }

  return { status: response.status, headers, text: async () => text }
}

export function createNetworkStandIn ({ fetch, changed }) {
  const switched = createChannel()
  const interceptors = new Set()
  const requests = []
  let kind = 'wifi'

  function sendThrough ([interceptor, ...others], request) {
    const { url, method, headers, body, bodyBytes, signal } = request
    if (signal.aborted) return Promise.reject(abortError())
    if (interceptor) return interceptor(request, () => sendThrough(others, request))

    requests.push({ method, url, path: request.path, bodyBytes, network: kind })

    return fetch(url, { method, headers, body, signal })
  }

  /** Sends a request and reads its answer with `read`, unless it is aborted or cut first. */
  async function exchange ({ run, url, method = 'GET', headers, body, signal, onProgress, read }) {
    if (signal?.aborted) throw abortError()
    if (kind === 'offline') throw networkError()

    const connection = new AbortController()
    const cut = () => connection.abort()
    const wasCut = new Promise((resolve, reject) => {
      connection.signal.addEventListener('abort', () => reject(signal?.aborted ? abortError() : networkError()))
    })
    const stopWatching = [switched.subscribe(cut), run.onEnd(cut)]
    signal?.addEventListener('abort', cut)

    const request = {
      url,
      path: url.replace(/^https?:\/\/[^/]+/, '').split('?')[0],
      method,
      headers,
      body,
      bodyBytes: body?.length ?? 0,
      signal: connection.signal,
      onProgress: (bytes) => connection.signal.aborted || onProgress?.(bytes)
    }
    const answer = async () => read(await sendThrough([...interceptors], request), request)

    try {
      return await Promise.race([wasCut, answer()])
    } finally {
      stopWatching.forEach((stop) => stop())
      signal?.removeEventListener('abort', cut)
    }
  }

  return {
    exchange,
    onSwitch: switched.subscribe,

    openFetch: (run) => run.nativeCalls({
      fetch: (url, init) => exchange({ ...init, run, url, read: readAsText })
    }).fetch,

    open: (run) => ({
      ...run.nativeCalls({ current: () => STATES[kind] }),

      subscribe (listener) {
        const greeting = createChannel()
        const stops = [run.listen(greeting, listener), run.listen(switched, listener)]
        Promise.resolve().then(() => greeting.emit(STATES[kind]))

        return () => stops.forEach((stop) => stop())
      }
    }),

    controls: {
      requests,
      kind: () => kind,

      set (newKind) {
        if (!STATES[newKind]) throw new Error(`No network is called ${newKind}`)
        if (newKind === kind) return

        kind = newKind
        switched.emit(STATES[kind])
        changed.emit()
      },

      intercept (interceptor) {
        interceptors.add(interceptor)

        return () => { interceptors.delete(interceptor) }
      }
    }
  }
}
