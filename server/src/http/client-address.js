// The network address that a request is counted under.

import { isIP, isIPv6 } from 'node:net'

import { expandIPv6 } from 'hono/utils/ipaddr'

// One subscriber holds a whole /64, which is the first four groups.
const IPV6_NETWORK_GROUPS = 4

export function clientAddress (context, { trustProxy }) {
  // Our proxy adds the last entry. The client can write anything before it.
  const forwarded = context.req.header('X-Forwarded-For')?.split(',').at(-1).trim()
  const peer = context.env.incoming.socket.remoteAddress ?? 'disconnected'

  const address = (trustProxy && isIP(forwarded) ? forwarded : peer).replace(/^::ffff:(?=.*\.)/i, '')
  if (!isIPv6(address)) return address

  return expandIPv6(address.toLowerCase()).split(':').slice(0, IPV6_NETWORK_GROUPS).join(':')
}
