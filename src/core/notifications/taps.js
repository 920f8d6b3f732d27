// Hands the taps on share notifications to the screens. A tap waits while no screen listens.

export function createTaps ({ onTapped }) {
  const tappedIds = new Set()
  let listener = null
  let waitingItem = null

  // iOS reports the tap that launched the app twice.
  function take (tap) {
    if (!tap?.data?.itemId || tappedIds.has(tap.id)) return

    tappedIds.add(tap.id)
    waitingItem = { type: tap.data.itemType, id: tap.data.itemId }
    passOn()
    onTapped(tap.id)
  }

  function passOn () {
    if (!listener || !waitingItem) return

    listener(waitingItem)
    waitingItem = null
  }

  /** The listener gets the item's `{ type, id }`. */
  function listen (newListener) {
    listener = newListener
    passOn()

    return () => { listener = null }
  }

  return { take, listen }
}
