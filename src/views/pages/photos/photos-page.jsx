// Photos and videos by month.

export function PhotosPage () {
  return null
}
