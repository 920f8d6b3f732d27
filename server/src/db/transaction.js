// Runs a task in one transaction. Drizzle's own `transaction` on a pool never gives the connection
// back when BEGIN fails, so every database outage would shrink the pool for good.

import { drizzleOver } from './database.js'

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
  try {
    return await Promise.all(steps)
  } catch (error) {
    await Promise.allSettled(steps)
    throw error
  }
}
