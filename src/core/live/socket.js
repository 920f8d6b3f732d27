// One connection to the server's events. It ends for good when it closes or falls silent.

import { SECOND_MS } from '@khizana/common/time.js'

// Android's socket never pings by itself, so it would not notice a dead network.
const HEARTBEAT_MS = 25 * SECOND_MS

export function openEventSocket ({ device, token, onEvent, onLost }) {
  const socket = device.openSocket(`${device.serverUrl.replace(/^http/, 'ws')}/events`)
  let heard = false
  let cancelHeartbeat = device.clock.after(HEARTBEAT_MS, beat)

  function beat () {
    if (!heard) return lose()

    heard = false
    socket.send(JSON.stringify({ kind: 'ping' }))
    cancelHeartbeat = device.clock.after(HEARTBEAT_MS, beat)
  }

  function receive ({ data }) {
    heard = true

    const event = JSON.parse(data)
    if (event.kind !== 'pong') onEvent(event)
  }

  function lose () {
    close()
    onLost()
  }

  function close () {
    cancelHeartbeat()
    socket.onopen = null
    socket.onmessage = null
    socket.onclose = null
    // Closing a socket that is still connecting reports an error.
    socket.onerror = () => {}
    socket.close()
  }

  socket.onopen = () => socket.send(JSON.stringify({ token }))
  socket.onmessage = receive
  socket.onclose = lose
  socket.onerror = lose

  return { close }
}
