// Runs a task in one transaction. Drizzle's own `transaction` on a pool never gives the connection
// back when BEGIN fails, so every database outage would shrink the pool for good.

import { drizzleOver } from './database.js'

const TRANSACTION_ABORTED = '25P02'

// One Drizzle object a connection, so that what `prepared` builds for it is kept.
const databases = new WeakMap()

export async function inTransaction ({ pool }, task) {
  const client = await pool.connect()
  if (!databases.has(client)) databases.set(client, drizzleOver(client))
  const tx = databases.get(client)

  try {
    return await tx.transaction(() => task(tx))
  } finally {
    client.release()
  }
}

/**
 * For steps of one transaction that do not depend on each other, and so can share a round trip.
 * A failure waits for the other steps, since none may go on after the transaction has ended.
 */
export async function together (steps) {
  const errors = []
  const noteError = (error) => errors.push(error)
  const results = await Promise.all(steps.map((step) => Promise.resolve(step).catch(noteError)))
  if (errors.length === 0) return results

  // Once one statement has failed, PostgreSQL refuses the rest, and those refusals explain nothing.
  throw errors.find((error) => error.cause?.code !== TRANSACTION_ABORTED) ?? errors[0]
}
