// The records of what is kept offline: the items that the person chose, and everything beneath the
// chosen folders. They are held in memory, and each is stored under its own key.
//
// A record is { item, chosen, holderId, waitsForWifi, listedAt, copy }. `holderId` is the kept folder
// that holds it, if one does. `listedAt` says when a folder was last listed. `copy` is null until a
// file is whole on the phone, and then { fileId, localPath, sizeBytes, savedAt }.

import { createSavedRecords } from '#core/saved-records.js'

const NEW_RECORD = { chosen: false, holderId: null, waitsForWifi: false, listedAt: null, copy: null }

export function createKeptItems (storage) {
  const records = new Map()
  const idsByHolder = new Map()
  const saved = createSavedRecords(storage)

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
    Object.values(await saved.readAll()).forEach(hold)
  }

  /** Adds or changes records. Each change has an `item`, and whichever other fields are new. */
  function save (changes) {
    const changed = changes.map((change) => ({ ...NEW_RECORD, ...get(change.item.id), ...change }))
    changed.forEach(hold)

    return saved.save(changed.map((record) => [record.item.id, record]))
  }

  function forget (ids) {
    ids.forEach(release)

    return saved.remove(ids)
  }

  // Records that are neither chosen nor beneath a chosen folder any more.
  function strays () {
    const wanted = new Set(chosen().flatMap(treeOf))

    return all().filter((record) => !wanted.has(record))
  }

  return { get, all, chosen, heldBy, isOutdated, treeOf, strays, load, save, forget, close: saved.close }
}
