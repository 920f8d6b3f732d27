// Holds what the server shows a person against what the reference rules say they may see.

import { expect } from 'expect'

import { bodyOf } from '../http-client.js'
import { listed, pathOf } from '../sharing.js'
import { isLive, lineage, refusal, rights } from './reference.js'

const isUnderLock = (item) => lineage(item.parent).some(({ locked }) => locked)
const byId = (things, describe) => Object.fromEntries(things.map((thing) => [thing.id, describe(thing)]))

/** The item's details, and then its bytes or its listing. */
export async function compareItem (world, { person, item }) {
  const details = await person.get(pathOf(item))
  expect(details.code ?? details.body.can)
    .toEqual(refusal(world, { person, item }) ?? rights(world, person, item))

  const inside = await person.get(`${pathOf(item)}/${item.type === 'file' ? 'content' : 'items'}`)
  expect(inside.code ?? null).toBe(refusal(world, { person, item, passing: lineage(item) }))
  if (inside.code || item.type === 'file') return

  const children = world.items.filter((child) => child.parent === item && isLive(child))
  expect(byId(inside.body.items, ({ can }) => can))
    .toEqual(byId(children, (child) => rights(world, person, child)))
}

/** "Shared with me", and which of all the items in the game the person may keep a copy of. */
export async function comparePerson (world, person) {
  const incoming = await listed(person, '/shares/incoming')
  const held = world.shares.filter(({ to }) => to === person)
  expect(byId(incoming, ({ perms, item }) => [perms, item.can, item.name === null]))
    .toEqual(byId(held, ({ perms, item }) => [perms, rights(world, person, item), isUnderLock(item)]))

  const { ids } = bodyOf(await person.post('/items/withdrawn', { ids: world.items.map(({ id }) => id) }))
  const isWithdrawn = (item) => !rights(world, person, item) || item.locked || isUnderLock(item)
  expect(ids).toEqual(world.items.filter(isWithdrawn).map(({ id }) => id))
}
