// A store of the account whose writes land in the order they were made.
// A write that fails is reported and stops nothing: a full phone is when a backup matters most,
// and the server recognises whatever a lost record makes us offer again.

import { inBatches } from '#core/batches.js'
import { createTurns } from '#core/turns.js'

// SQLite on older phones takes fewer than 1,000 variables in a statement.
const KEYS_PER_CALL = 100

export function openSavedRecords (account, name) {
  const storage = account.openStorage(name)
  const inTurn = createTurns()
  let isClosed = false

  async function write (task) {
    if (!isClosed) await inTurn(task).catch(account.device.crashReports.record)
  }

  async function readAll () {
    const records = {}
    for (const keys of inBatches(await storage.keys(), KEYS_PER_CALL)) {
      Object.assign(records, await storage.getMany(keys))
    }
    return records
  }

  /** @param {[string, object][]} entries */
  function save (entries) {
    return write(async () => {
      for (const batch of inBatches(entries, KEYS_PER_CALL)) {
        await storage.setMany(Object.fromEntries(batch))
      }
    })
  }

  /** Resolves when the writes made so far have landed. Later ones are ignored. */
  function close () {
    isClosed = true
    return inTurn(() => null)
  }

  return { readAll, save, remove: (key) => write(() => storage.remove(key)), close }
}
