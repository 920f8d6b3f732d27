// Tells of real changes of network alone. The system also repeats the state that it had.

export function watchConnection (store, listener) {
  let known = store.getState().connection

  return store.subscribe(() => {
    const { connection } = store.getState()
    if (connection === known) return

    known = connection
    listener(connection)
  })
}
