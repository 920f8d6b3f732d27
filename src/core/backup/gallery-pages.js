// Walks the gallery, or the chosen albums, from the newest asset to the oldest.

// A short first page lets the first upload start early. The rest are long, because iOS looks for
// its cursor from the top each time.
const FIRST_PAGE_SIZE = 200
const PAGE_SIZE = 4000

export async function forEachGalleryPage ({ gallery, albums, signal }, onPage) {
  for (const album of albums ?? [undefined]) {
    let cursor
    do {
      const page = await gallery.page({ album, cursor, limit: cursor ? PAGE_SIZE : FIRST_PAGE_SIZE })
      if (signal.aborted) return

      onPage(page.assets)
      cursor = page.nextCursor
    } while (cursor)
  }
}
