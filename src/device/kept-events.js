// Events that can come before a screen or an account is there to hear them. They wait for the first
// listener.

export function createKeptEvents () {
  const listeners = new Set()
  const unheard = []

  function emit (event) {
    if (listeners.size === 0) unheard.push(event)
    listeners.forEach((listener) => listener(event))
  }

  function subscribe (listener) {
    listeners.add(listener)
    for (const event of unheard.splice(0)) listener(event)

    return () => { listeners.delete(listener) }
  }

  return { emit, subscribe }
}
