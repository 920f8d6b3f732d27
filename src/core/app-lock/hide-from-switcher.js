// Keeps the screen out of the app switcher while the app lock is on or a locked folder is open.

/** Gives the function that stops it. */
export function hideFromSwitcher ({ device: { appState, screenPrivacy }, store }) {
  let hidden = false

  function update () {
    const { appLock, folderLocks } = store.getState()
    const hasSecrets = appLock.enabled || Object.keys(folderLocks.grants).length > 0

    // A folder closes as the app leaves, which is just when the system takes its picture.
    const shouldHide = hasSecrets || (hidden && appState.current() !== 'active')
    if (shouldHide === hidden) return

    hidden = shouldHide
    screenPrivacy.setHidden(hidden)
  }

  const subscriptions = [store.subscribe(update), appState.subscribe(update)]
  update()

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe()
    screenPrivacy.setHidden(false)
  }
}
