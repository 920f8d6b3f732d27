// Runs tasks one after another, in the order in which they were handed in.

export function createTurns () {
  let latest = Promise.resolve()

  return function inTurn (task) {
    // A failure goes to whoever handed that task in, and the next task still runs.
    latest = latest.then(() => task(), () => task())

    return latest
  }
}
