// Any number of records in one of the account's stores. Writes land in the order they were made.

import { inBatches } from './batches.js'
import { createTurns } from './turns.js'

// SQLite on older phones takes fewer than 1,000 variables in a statement.
const KEYS_PER_CALL = 100

export function createSavedRecords (storage) {
  const inTurn = createTurns()
  let isClosed = false

  async function readAll () {
    const records = {}
    for (const keys of inBatches(await storage.keys(), KEYS_PER_CALL)) {
      Object.assign(records, await storage.getMany(keys))
    }

    return records
  }

  async function write (values, writeBatch) {
    if (isClosed) return

    await inTurn(async () => {
      for (const batch of inBatches(values, KEYS_PER_CALL)) await writeBatch(batch)
    })
  }

  /** Resolves when the writes made so far have landed. Later ones are ignored. */
  function close () {
    isClosed = true

    return inTurn(() => null)
  }

  return {
    readAll,
    save: (entries) => write(entries, (batch) => storage.setMany(Object.fromEntries(batch))),
    remove: (keys) => write(keys, (batch) => storage.removeMany(batch)),
    close
  }
}
