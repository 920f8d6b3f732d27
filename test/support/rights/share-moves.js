// The moves of the rights game that give, change and end shares. See play.js for a move's shape.

import { tryShare } from '../sharing.js'
import { holdsAll, refusal, sourceFor } from './reference.js'

export function share (world, dice) {
  const item = dice.item()
  const person = dice.personWith('reshare', item)
  const to = dice.otherThan(person)
  const asked = dice.perms()
  const perms = fitted(asked, item)

  const existing = world.shares
    .find((given) => given.item === item && given.from === person && given.to === to)
  const source = existing
    ? sourceAfterEdit(world, { person, given: existing, perms })
    : sourceFor(world, { person, item, perms })

  return {
    refusals: [
      refusal(world, { person, item, right: 'reshare' }),
      to === person && 'self_share',
      to === item.owner && 'share_with_owner',
      person !== item.owner && !source && 'no_access'
    ],
    send: () => tryShare(person, item, to, asked),
    apply ({ id }) {
      if (existing) Object.assign(existing, { perms, source })
      else world.shares.push({ id, item, from: person, to, source, perms })
    }
  }
}

export function edit (world, dice) {
  const given = dice.share()
  if (!given) return null

  const person = dice.oneOf([given.item.owner, given.from, dice.person()])
  const asked = dice.perms()
  const perms = fitted(asked, given.item)
  const source = sourceAfterEdit(world, { person, given, perms })

  return {
    refusals: [
      !manages(person, given) && 'no_access',
      refusal(world, { person, item: given.item }),
      given.source && !source && 'no_access'
    ],
    send: () => person.patch(`/shares/${given.id}`, { perms: asked }),
    apply: () => Object.assign(given, { perms, source })
  }
}

export function revoke (world, dice) {
  const given = dice.share()
  if (!given) return null

  const person = dice.oneOf([given.item.owner, given.from, dice.person()])

  return {
    refusals: [!manages(person, given) && 'no_access'],
    send: () => person.delete(`/shares/${given.id}`),
    apply: () => remove(world, given)
  }
}

export function leave (world, dice) {
  const given = dice.share()
  if (!given) return null

  const person = dice.oneOf([given.to, dice.person()])

  return {
    refusals: [person !== given.to && 'no_access'],
    send: () => person.post(`/shares/${given.id}/leave`, {}),
    apply: () => remove(world, given)
  }
}

// A share can always be narrowed. It can be widened as far as its source by the owner, and by its
// granter while they may reshare. Failing that, the granter needs another share that allows it.
function sourceAfterEdit (world, { person, given, perms }) {
  const { item, source } = given
  if (!source || holdsAll(given, perms)) return source
  if (holdsAll(source, perms) && (person === item.owner || source.perms.reshare)) return source

  return sourceFor(world, { person, item, perms })
}

function manages (person, given) {
  return person === given.item.owner || person === given.from
}

function fitted (perms, item) {
  return item.type === 'file' ? { ...perms, upload: false } : perms
}

function remove (world, given) {
  world.shares = world.shares.filter((other) => other !== given)
}
