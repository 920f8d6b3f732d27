// A WebSocket that drops when the stand-in's network changes, and goes silent when the app is killed.

const ABNORMAL_CLOSE = 1006
const CLOSED = 3

export function openStandInSocket ({ url, WebSocket, network, run }) {
  const socket = { readyState: 0, send () {}, close () {} }

  function tell (handler, event) {
    if (run.isAlive()) socket[handler]?.(event)
  }

  if (network.controls.kind() === 'offline' || !run.isAlive()) {
    Promise.resolve().then(() => {
      socket.readyState = CLOSED
      tell('onerror', {})
      tell('onclose', { code: ABNORMAL_CLOSE })
    })

    return socket
  }

  const wire = new WebSocket(url)
  socket.send = (text) => wire.send(text)
  socket.close = () => wire.close()

  const stopWatching = [network.onSwitch(socket.close), run.onEnd(socket.close)]
  wire.addEventListener('close', () => stopWatching.forEach((stop) => stop()))

  for (const type of ['open', 'message', 'error', 'close']) {
    wire.addEventListener(type, (event) => {
      socket.readyState = wire.readyState
      tell(`on${type}`, event)
    })
  }

  return socket
}
