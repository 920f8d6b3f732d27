// The moves of the rights game that change the tree and its locks. See play.js for a move's shape.

import { forgetGrants, PASSWORD, pathOf, tryAddFile, tryUnlock } from '../sharing.js'
import { isLive, lineage, refusal, rights } from './reference.js'

export function add (world, dice) {
  const parent = dice.folder()
  const person = dice.personWith('upload', parent)
  const type = dice.oneOf(['folder', 'folder', 'file'])
  const addFolder = () => person.post('/folders', { name: 'مجلد', parentId: parent.id })

  return {
    refusals: [refusal(world, { person, item: parent, right: 'upload', passing: lineage(parent) })],
    send: type === 'folder' ? addFolder : () => tryAddFile(person, parent),
    apply: ({ id }) => world.items.push({ id, type, owner: parent.owner, parent })
  }
}

export function addAtTop (world, dice) {
  const person = dice.oneOf([world.people[0], dice.person()])

  return {
    refusals: [],
    send: () => person.post('/folders', { name: 'مجلد' }),
    apply: ({ id }) => world.items.push({ id, type: 'folder', owner: person, parent: null })
  }
}

export function rename (world, dice) {
  const item = dice.item()
  const person = dice.personWith('rename', item)

  return {
    refusals: [refusal(world, { person, item, right: 'rename' })],
    send: () => person.patch(pathOf(item), { name: 'اسم آخر' })
  }
}

export function move (world, dice) {
  const item = dice.oneOf([dice.item(), dice.resharedItem() ?? dice.item()])
  const person = dice.personWith('own', item)
  const parent = dice.oneOf([null, dice.folder(), dice.folder()])
  const field = item.type === 'folder' ? 'parentId' : 'folderId'

  return {
    refusals: [
      refusal(world, { person, item, right: 'own', passing: lineage(item) }),
      parent && refusal(world, { person, item: parent, passing: lineage(parent) }),
      parent && parent.owner !== person && 'no_access',
      lineage(parent).includes(item) && 'move_into_itself'
    ],
    send: () => person.patch(pathOf(item), { [field]: parent?.id ?? null }),
    apply: () => Object.assign(item, { parent })
  }
}

export function remove (world, dice) {
  const item = dice.item()
  const person = dice.personWith('delete', item)
  const beneath = world.items.filter((other) => isLive(other) && lineage(other).includes(item))

  return {
    refusals: [refusal(world, { person, item, right: 'delete', passing: [...lineage(item), ...beneath] })],
    send: () => person.delete(pathOf(item)),
    apply: () => Object.assign(item, { deleted: true })
  }
}

export function lock (world, dice) {
  const folder = dice.oneOf([dice.folder(), dice.lockedFolder() ?? dice.folder()])

  return changeLock(world, { folder, dice, locked: true })
}

export function removeLock (world, dice) {
  return changeLock(world, { folder: dice.lockedFolder() ?? dice.folder(), dice, locked: false })
}

export function unlock (world, dice) {
  const folder = dice.lockedFolder()
  if (!folder) return null

  const person = dice.oneOf([folder.owner, dice.person()])
  const holdsBeneath = world.shares.some(({ to, item }) => to === person && lineage(item).includes(folder))
  const isStoppedByIt = person === folder.owner || rights(world, person, folder) || holdsBeneath

  return {
    refusals: [
      !isStoppedByIt && 'no_access',
      lineage(folder.parent).some((above) => above.locked && !person.unlocked.has(above)) && 'folder_locked'
    ],
    send: () => tryUnlock(person, folder),
    apply ({ grant }) {
      person.grants.push(grant)
      person.unlocked.add(folder)
    }
  }
}

export function leaveApp (world, dice) {
  const person = dice.person()
  forgetGrants(person)
  person.unlocked.clear()

  return null
}

function changeLock (world, { folder, dice, locked }) {
  const person = dice.personWith('own', folder)
  const passwords = { password: PASSWORD, currentPassword: PASSWORD }

  return {
    refusals: [refusal(world, { person, item: folder, right: 'own' })],
    send: () => person.send(locked ? 'PUT' : 'DELETE', `/folders/${folder.id}/password`, passwords),
    apply () {
      folder.locked = locked
      for (const { unlocked } of world.people) unlocked.delete(folder)
    }
  }
}
