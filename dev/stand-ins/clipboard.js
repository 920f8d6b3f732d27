// Stands in for the phone's clipboard.

export function createClipboardStandIn () {
  let copied = null

  return {
    open: () => ({ copy (text) { copied = text } }),
    controls: { text: () => copied }
  }
}
