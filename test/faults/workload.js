// Keeps several desks busy at once. Each account has two, so that its quota is contended.

import { createDesk } from './desk.js'
import { eventually } from './eventually.js'
import { createPatientClient } from './patient-client.js'

const PEOPLE = 4
const DESKS = 8

export async function startWorkload ({ cluster, chance }) {
  const tally = { steps: 0, cut: 0, unavailable: 0 }
  const abandoning = new AbortController()
  const people = await Promise.all(Array.from({ length: PEOPLE }, cluster.signUp))
  const clients = people.map((person) =>
    createPatientClient({ cluster, person, chance, tally, signal: abandoning.signal }))

  const desks = await Promise.all(Array.from({ length: DESKS }, async (_, index) => createDesk({
    owner: clients[index % PEOPLE],
    guest: clients[(index + 1) % PEOPLE],
    folder: await people[index % PEOPLE].createFolder(`مكتب ${index}`),
    chance
  })))

  let state = 'running'
  let failure = null

  async function work (desk) {
    while (true) {
      await eventually('work resumed', () => state !== 'paused')
      if (state === 'finished') return

      await desk.step()
      tally.steps += 1
    }
  }

  const working = Promise.all(desks.map(work)).catch((error) => {
    failure = error
  })

  function until (what, isSo) {
    return eventually(what, () => {
      if (failure) throw failure
      return isSo()
    })
  }

  return {
    clients,
    desks,
    tally,
    until,

    steps (count) {
      const goal = tally.steps + count
      return until(`${count} more steps were done`, () => tally.steps >= goal)
    },

    /** Steps that have begun go on, and no new one starts until `task` is done. */
    async pausedFor (task) {
      state = 'paused'
      const result = await task()
      state = 'running'

      return result
    },

    async finish () {
      state = 'finished'
      await working
      if (failure) throw failure
    },

    abandon () {
      state = 'finished'
      abandoning.abort()
    }
  }
}
