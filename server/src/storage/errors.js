// The two ways that storage fails. They are kept apart so that an outage never marks a file as damaged.

/** The store is down or full. The same call may work later. */
export class StoreUnavailable extends Error {
  name = 'StoreUnavailable'
}

/** An object is missing, or is not what was written. */
export class DamagedObject extends Error {
  name = 'DamagedObject'
}
