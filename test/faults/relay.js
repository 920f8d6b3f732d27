// A relay on loopback in front of the database or the bucket. Cutting it touches only our own
// connections, so the server behind it can be shared.

import { once } from 'node:events'
import { connect, createServer } from 'node:net'

const DEFAULT_PORTS = { 'postgres:': 5432, 'postgresql:': 5432, 'http:': 80 }

export async function startRelay (targetUrl) {
  const target = new URL(targetUrl)
  const sockets = new Set()
  let isCut = false

  function forward (from, to) {
    sockets.add(from)
    from.pipe(to)
    from.on('error', () => to.destroy())
    from.on('close', () => sockets.delete(from))
  }

  const server = createServer({ noDelay: true }, (near) => {
    if (isCut) return near.destroy()

    const port = target.port || DEFAULT_PORTS[target.protocol]
    const far = connect({ host: target.hostname, port, noDelay: true })
    forward(near, far)
    forward(far, near)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const url = new URL(target)
  url.host = `127.0.0.1:${server.address().port}`

  function cut () {
    isCut = true
    for (const socket of sockets) socket.destroy()
  }

  return {
    url: url.href,
    cut,

    mend () {
      isCut = false
    },

    stop () {
      cut()
      server.close()
    }
  }
}
