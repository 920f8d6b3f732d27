// Keeps several desks busy at once. Each account has two, so that its quota is contended.

import { MINUTE_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { eventually } from '#test/support/eventually.js'
import { createDesk } from './desk.js'
import { createPatientClient } from './patient-client.js'

const PEOPLE = 4
const DESKS = 8
const WAITING = { patienceMs: 3 * MINUTE_MS, pollMs: 50 }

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

  let pausing = null
  let isFinished = false
  let failure = null

  async function work (desk) {
    while (true) {
      await pausing
      if (isFinished) return

      await desk.step()
      tally.steps += 1
    }
  }

  const working = Promise.all(desks.map(work)).catch((error) => {
    failure = error
  })

  /** Waits until `check` passes, unless a step fails first. */
  async function until (check) {
    await eventually(() => failure ?? check(), WAITING)
    if (failure) throw failure
  }

  return {
    clients,
    desks,
    tally,
    until,

    steps (count) {
      const goal = tally.steps + count
      return until(() => expect(tally.steps).toBeGreaterThanOrEqual(goal))
    },

    /** Steps that have begun go on, and no new one starts until `task` is done. */
    pausedFor (task) {
      pausing = task()
      return pausing
    },

    async finish () {
      isFinished = true
      await working
      if (failure) throw failure
    },

    abandon () {
      isFinished = true
      abandoning.abort()
    }
  }
}
