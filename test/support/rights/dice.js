// The random choices of the rights game. They lean towards people who are allowed to act, since a
// game of nothing but refusals would never build a chain of reshares to break.

import fc from 'fast-check'

import { isLive, PERMISSIONS, rights } from './reference.js'

const ROLLS_PER_GAME = 10_000
const RARELY_ONE_IN = 20

const isBeneathItsSource = ({ source, item }) => source && source.item !== item

export function createDice ({ world, seed }) {
  const rolls = fc.sample(fc.nat(), { seed, numRuns: ROLLS_PER_GAME, unbiased: true }).values()

  const oneOf = (choices) => choices[rolls.next().value % choices.length]
  const usually = () => oneOf([true, true, true, false])
  const rarely = () => rolls.next().value % RARELY_ONE_IN === 0

  function mostlyLive (items) {
    const live = items.filter(isLive)

    return oneOf(live.length === 0 || rarely() ? items : live)
  }

  return {
    oneOf,
    usually,
    person: () => oneOf(world.people),
    otherThan: (person) => rarely() ? person : oneOf(world.people.filter((other) => other !== person)),
    share: () => oneOf(world.shares),
    resharedItem: () => oneOf(world.shares.filter(isBeneathItsSource))?.item,
    item: () => mostlyLive(world.items),
    folder: () => mostlyLive(world.items.filter(({ type }) => type === 'folder')),
    lockedFolder: () => mostlyLive(world.items.filter(({ locked }) => locked)),
    perms: () => Object.fromEntries(PERMISSIONS.map((permission) => [permission, usually()])),

    personWith (right, item) {
      const allowed = world.people.filter((person) => rights(world, person, item)?.[right])

      return oneOf(allowed.length > 0 && usually() ? allowed : world.people)
    }
  }
}
