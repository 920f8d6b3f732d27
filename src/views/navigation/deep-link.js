// Any app or web page can send a khizana:// link, so only these two forms lead anywhere.

const ITEM_LINK = /^khizana:\/\/(folders|view)\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?(?:[?#].*)?$/

/** The route that a link opens, or null. */
export function pathOfLink (url) {
  const match = url.toLowerCase().match(ITEM_LINK)

  return match && `/${match[1]}/${match[2]}`
}
