// The rights game: five people share, reshare, edit, revoke, move, delete and lock at random, and
// every answer of the server is compared with the reference rules.
//
// A move gives `{ refusals, send, apply }`, or null when it has no request to make. The first of
// `refusals` that is not false is the error expected, and `apply` repeats a success in the model.

import { HOUR_MS, SECOND_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { compareItem, comparePerson } from './compare.js'
import { createDice } from './dice.js'
import { isLive, lineage, refusal, rights, settle } from './reference.js'
import { edit, leave, revoke, share } from './share-moves.js'
import { add, addAtTop, leaveApp, lock, move, remove, removeLock, rename, unlock } from './tree-moves.js'

export const STEPS_PER_GAME = 250

const PEOPLE = 5
const MIN_LIVE_FOLDERS = 4

const WEIGHTED_MOVES = [
  [share, 18], [add, 3], [edit, 6], [move, 5], [unlock, 5], [revoke, 2], [remove, 2], [rename, 2],
  [lock, 3], [leave, 1], [removeLock, 1], [addAtTop, 1], [leaveApp, 1]
].flatMap(([planMove, weight]) => Array(weight).fill(planMove))

/** Throws at the first difference. Otherwise gives each step's outcome, such as "move: no_access". */
export async function playGame (server, { seed }) {
  // Sign-in codes are limited by the hour.
  server.advanceClock(HOUR_MS)

  const accounts = await Promise.all(Array.from({ length: PEOPLE }, () => server.signUp()))
  const people = accounts.map((account) => ({ ...account, unlocked: new Set() }))
  const world = { people, items: [], shares: [] }
  const dice = createDice({ world, seed })
  const outcomes = []

  try {
    while (outcomes.length < STEPS_PER_GAME) {
      const planMove = chooseMove({ world, dice })
      const plan = planMove(world, dice)
      if (!plan) continue

      const expected = plan.refusals.find(Boolean) ?? 'done'
      outcomes.push(`${planMove.name}: ${expected}`)
      server.advanceClock(SECOND_MS)
      await playStep({ world, dice, plan, expected })
    }

    for (const person of people) await comparePerson(world, person)
  } catch (cause) {
    throw new Error(`Seed ${seed} differs at step ${outcomes.length} (${outcomes.at(-1)})`, { cause })
  }

  return outcomes
}

// Deletions would soon leave nothing to share, so a small tree is grown again first.
function chooseMove ({ world, dice }) {
  const folders = world.items.filter((item) => item.type === 'folder' && isLive(item))
  if (folders.length === 0) return addAtTop
  if (folders.length < MIN_LIVE_FOLDERS && dice.usually()) return add

  return dice.oneOf(WEIGHTED_MOVES)
}

async function playStep ({ world, dice, plan, expected }) {
  const response = await plan.send()
  expect(response.code ?? 'done').toBe(expected)

  const before = standings(world)
  if (expected === 'done') plan.apply?.(response.body)
  settle(world)

  // A fault shows where the step should have changed something, so that is where to look first.
  const changed = standings(world).filter(({ answers }, index) => answers !== before[index]?.answers)
  if (changed.length > 0) await compareItem(world, dice.oneOf(changed))
  else if (dice.usually()) await compareItem(world, { person: dice.person(), item: dice.item() })
  else await comparePerson(world, dice.person())
}

function standings (world) {
  return world.items.flatMap((item) => world.people.map((person) => {
    const answers = [rights(world, person, item), refusal(world, { person, item, passing: lineage(item) })]

    return { person, item, answers: JSON.stringify(answers) }
  }))
}
