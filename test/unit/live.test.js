import { test } from 'node:test'
import { setImmediate as settle } from 'node:timers/promises'

import { MINUTE_MS, SECOND_MS } from '@khizana/common/time.js'
import { QueryObserver } from '@tanstack/react-query'
import { expect } from 'expect'

import { createLive } from '#core/live/live.js'
import { createQueryClient } from '#core/queries/query-client.js'
import { createRefresher } from '#core/queries/refresher.js'
import { createStore } from '#core/store.js'
import { createMovableClock } from '#dev/stand-ins/clock.js'

// The live connection on a stopped clock, with sockets that the test speaks through.
function startLive () {
  const clock = createMovableClock({ frozen: true })
  const sockets = []

  function openSocket () {
    sockets.push({ send () {}, close () {} })
    return sockets.at(-1)
  }

  const store = createStore()
  const device = { clock, openSocket, serverUrl: '', appState: { current: () => 'active', subscribe () {} } }
  const live = createLive({ device, store, api: { session: { me: async () => {} } } })
  live.start()

  const hear = (event) => sockets.at(-1).onmessage({ data: JSON.stringify(event) })

  return { live, device, store, clock, sockets, hear }
}

test('a socket that answers its heartbeats is kept', () => {
  const { clock, sockets, hear } = startLive()

  for (let beat = 0; beat < 5; beat++) {
    hear({ kind: 'pong' })
    clock.advance(clock.nextDueIn())
  }

  expect(sockets).toHaveLength(1)
})

test('a socket that falls silent is replaced within a minute', () => {
  const { clock, sockets, hear } = startLive()
  hear({ kind: 'ready' })

  for (let waited = 0; waited < MINUTE_MS; waited += SECOND_MS) clock.advance(SECOND_MS)

  expect(sockets).toHaveLength(2)
})

test('the wait before reconnecting doubles, up to half a minute', (context) => {
  context.mock.method(Math, 'random', () => 1)
  const { clock, sockets } = startLive()

  const waits = Array.from({ length: 7 }, () => {
    sockets.at(-1).onclose()
    const wait = clock.nextDueIn()
    clock.advance(wait)

    return wait / SECOND_MS
  })

  expect(waits).toEqual([1, 2, 4, 8, 16, 30, 30])
})

test('a burst of changes refetches a listing at once, and once more at its end', async () => {
  const { live, device, store, clock, hear } = startLive()
  const queryClient = createQueryClient({ store })
  createRefresher({ live, device, store, queryClient }).start()
  let fetches = 0
  const listing = { queryKey: ['items', 'root'], queryFn: async () => ++fetches }
  new QueryObserver(queryClient, { ...listing, initialData: 0, staleTime: Infinity }).subscribe(() => {})

  for (let change = 0; change < 200; change++) hear({ kind: 'folderChanged', folderId: null })
  for (let second = 0; second < 5; second++) {
    await settle()
    clock.advance(SECOND_MS)
  }

  expect(fetches).toBe(2)
})
