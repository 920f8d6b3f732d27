// The calls for a file's bytes and pictures, for archives, and for the Photos timeline.
// A file's `part` is its 'content', 'thumbnail' or 'preview'.

// Without this the phone's HTTP client may keep the answer in a cache of its own.
const NO_STORE = { 'Cache-Control': 'no-store' }

const rangeHeader = ({ start, length }) => ({ Range: `bytes=${start}-${start + length - 1}` })

export function contentCalls (client) {
  const pathOf = ({ fileId, part }) => `/files/${fileId}/${part}`

  return {
    // Unless `withGrants` is set, the server refuses whatever is under a lock, even an open one.
    download: ({ fileId, part, range, withGrants = false, ...transfer }) => client.download({
      path: pathOf({ fileId, part }),
      headers: range && rangeHeader(range),
      isSmall: part !== 'content',
      withGrants,
      ...transfer
    }),
    read: ({ fileId, part, ...transfer }) =>
      client.read({ path: pathOf({ fileId, part }), headers: NO_STORE, ...transfer }),
    readRange: ({ fileId, start, length, ...transfer }) => client.read({
      path: pathOf({ fileId, part: 'content' }),
      headers: { ...NO_STORE, ...rangeHeader({ start, length }) },
      ...transfer
    }),
    stream: (fileId) => client.source({ path: pathOf({ fileId, part: 'content' }) }),

    archivePlan: ({ folderId, signal }) => client.request({ path: `/folders/${folderId}/archive/plan`, signal }),
    downloadArchive: ({ folderId, ...transfer }) =>
      client.download({ path: `/folders/${folderId}/archive`, ...transfer }),

    photoMonths: ({ signal }) => client.request({ path: '/photos/months', signal }),
    photos: ({ signal, ...query }) => client.request({ path: '/photos', query, signal })
  }
}
