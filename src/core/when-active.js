// Waits until the app is on screen.

export function whenActive (appState) {
  if (appState.current() === 'active') return

  return new Promise((resolve) => {
    const unsubscribe = appState.subscribe((state) => {
      if (state !== 'active') return

      unsubscribe()
      resolve()
    })
  })
}
