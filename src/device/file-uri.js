// Between the bare paths that the app keeps and the URIs that some libraries want.

/** A gallery's `content://` or `ph://` address is given back as it is. */
export function uriOf (path) {
  if (!path.startsWith('/')) return path

  return `file://${path.split('/').map(encodeURIComponent).join('/')}`
}

export function pathOf (fileUri) {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''))
}
