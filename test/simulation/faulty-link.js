// Carries the backup's requests and replies one at a time, in a seeded order, and loses some. The
// app stands still while the server works, so the server's timing cannot change the story.
// It also notes any bytes that are sent although the server has confirmed them.

import { setImmediate as appIsIdle } from 'node:timers/promises'

import { SOME_BYTES, callOf } from '#test/support/backup-phone.js'

const BACKUP_CALLS = /\/(uploads|files\/known|health)/
const LOSS_ODDS = 0.06
const PORTAL_ODDS = 0.02

export function installFaultyLink ({ phone, chance, onStep }) {
  const confirmed = new Set()
  const steps = []
  const link = { isFaulty: true, lossCount: 0, sentAgain: [] }
  let isCarrying = false

  const strikes = (odds) => link.isFaulty && chance.happens(odds)

  // A whole file is known by its content, whichever upload carries it, and a part by its address.
  const bytesNamedBy = (request) => new URL(request.url).searchParams.get('contentHash') ?? request.path

  async function carry () {
    isCarrying = true
    await appIsIdle()
    while (steps.length > 0) {
      await onStep()
      await appIsIdle()
      const [step] = steps.splice(chance.below(steps.length), 1)
      await step()
      await appIsIdle()
    }
    isCarrying = false
  }

  function inItsTurn (task) {
    return new Promise((resolve, reject) => {
      steps.push(() => task().then(resolve, reject))
      if (!isCarrying) carry()
    })
  }

  function lose () {
    link.lossCount += 1
    throw new TypeError('Network request failed')
  }

  // The server drops the parts of an upload whose hash is wrong, and asks for them again.
  function forgetPartsOf (request) {
    const uploadPath = request.path.replace(/complete$/, '')

    for (const bytes of confirmed) {
      if (bytes.startsWith(uploadPath)) confirmed.delete(bytes)
    }
  }

  async function deliver ({ request, send, bytes }) {
    if (strikes(LOSS_ODDS)) lose()
    if (strikes(PORTAL_ODDS)) return new Response('<html>Sign in to this network</html>')

    const response = await send()
    if (bytes && response.ok) confirmed.add(bytes)
    if (response.headers.get('Error-Code') === 'hash_mismatch') forgetPartsOf(request)

    return new Response(await response.text() || null, response)
  }

  phone.onRequests(BACKUP_CALLS, async (request, send) => {
    const bytes = SOME_BYTES.test(callOf(request)) && bytesNamedBy(request)
    if (confirmed.has(bytes)) link.sentAgain.push(bytes)

    const response = await inItsTurn(() => deliver({ request, send, bytes }))

    return inItsTurn(async () => strikes(LOSS_ODDS) ? lose() : response)
  })

  return link
}
