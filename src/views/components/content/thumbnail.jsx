// An item's picture, or the icon of its kind.

export function Thumbnail () {
  return null
}
