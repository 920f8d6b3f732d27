// The records of what is kept offline: the items that the person chose, and everything beneath the
// chosen folders. They are held in memory, and each is stored under its own key.
//
// A record is { item, chosen, holderId, waitsForWifi, listedAt, copy }. `holderId` is the kept folder
// that holds it, if one does. `listedAt` says when a folder was last listed. `copy` is null until a
// file is whole on the phone, and then { fileId, localPath, sizeBytes, savedAt }.

import { inBatches } from '#core/batches.js'
import { createTurns } from '#core/turns.js'

const KEYS_PER_CALL = 400
const NEW_RECORD = { chosen: false, holderId: null, waitsForWifi: false, listedAt: null, copy: null }

export function createKeptItems (storage) {
  const records = new Map()
  const idsByHolder = new Map()
  const inTurn = createTurns()
  let closed = false

  const get = (id) => records.get(id)
  const all = () => [...records.values()]
  const chosen = () => all().filter((record) => record.chosen)
  const heldBy = (folderId) => [...idsByHolder.get(folderId) ?? []].map(get)

  // True when the item is kept, and the server now describes it differently.
  function isOutdated (item) {
    return records.has(item.id) && JSON.stringify(get(item.id).item) !== JSON.stringify(item)
  }

  // The record itself and all that lie beneath it.
  function treeOf (record) {
    return [record, ...heldBy(record.item.id).flatMap(treeOf)]
  }

  function hold (record) {
    const { id } = record.item
    release(id)

    records.set(id, record)
    if (!idsByHolder.has(record.holderId)) idsByHolder.set(record.holderId, new Set())
    idsByHolder.get(record.holderId).add(id)
  }

  function release (id) {
    idsByHolder.get(get(id)?.holderId)?.delete(id)
    records.delete(id)
  }

  async function load () {
    for (const keys of inBatches(await storage.keys(), KEYS_PER_CALL)) {
      Object.values(await storage.getMany(keys)).forEach(hold)
    }
  }

  /** Adds or changes records. Each change has an `item`, and whichever other fields are new. */
  function save (changes) {
    const changed = changes.map((change) => ({ ...NEW_RECORD, ...get(change.item.id), ...change }))
    changed.forEach(hold)

    return write(changed, (batch) => {
      return storage.setMany(Object.fromEntries(batch.map((record) => [record.item.id, record])))
    })
  }

  function forget (ids) {
    ids.forEach(release)

    return write(ids, (batch) => storage.removeMany(batch))
  }

  // Records that are neither chosen nor beneath a chosen folder any more.
  function strays () {
    const wanted = new Set(chosen().flatMap(treeOf))

    return all().filter((record) => !wanted.has(record))
  }

  function write (values, writeBatch) {
    return inTurn(async () => {
      for (const batch of inBatches(values, KEYS_PER_CALL)) {
        if (!closed) await writeBatch(batch)
      }
    })
  }

  function close () {
    closed = true

    // Waits for a write that is under way.
    return write([])
  }

  return { get, all, chosen, heldBy, isOutdated, treeOf, strays, load, save, forget, close }
}
