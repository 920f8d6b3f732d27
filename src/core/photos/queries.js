// The Photos timeline: how many photos each month holds, and then each month's photos as they are needed.

import { MAX_PAGE_SIZE } from '@khizana/common/limits.js'
import { HOUR_MS } from '@khizana/common/time.js'

import { fetchEveryPage, pagedQuery } from '#core/queries/paged-query.js'

// A few screens' worth, so that a month draws quickly. Whoever scrolls past it gets whole pages.
const FIRST_PAGE_SIZE = 120

const MONTHS_KEY = ['photos', 'months']
const monthKey = (month) => ['photos', 'month', month]

function fetchMonthPage ({ api, month, cursor, signal }) {
  return api.content.photos({ month, cursor, limit: cursor ? MAX_PAGE_SIZE : FIRST_PAGE_SIZE, signal })
}

export function allPhotosOf ({ api, month }) {
  return fetchEveryPage((page) => api.content.photos({ month, ...page }))
}

export function photoMonthsQuery ({ api }) {
  return { queryKey: MONTHS_KEY, queryFn: ({ signal }) => api.content.photoMonths({ signal }) }
}

export function monthPhotosQuery ({ api, month }) {
  return pagedQuery({
    queryKey: monthKey(month),
    fetchPage: ({ cursor, signal }) => fetchMonthPage({ api, month, cursor, signal }),
    // Every row that scrolls in asks for its month, which must not fetch it again. An event still does.
    staleTime: HOUR_MS
  })
}

/**
 * One list that runs on through the months, for the Viewer. It opens with the unbroken run of
 * loaded photos around `month`.
 */
export function timelineQuery ({ api, queryClient, month }) {
  const months = queryClient.getQueryData(MONTHS_KEY).items.map((counted) => counted.month)
  const loadedPages = (name) => queryClient.getQueryData(monthKey(name))?.pages ?? []
  const isWhole = (name) => loadedPages(name).at(-1)?.nextCursor === null
  // A month off screen is not fetched again after a change, and may still list a deleted photo.
  const isOnScreen = (name) => queryClient.getQueryCache().find({ queryKey: monthKey(name) })?.isActive()

  let first = months.indexOf(month)
  let last = first
  while (first > 0 && isWhole(months[first - 1])) first -= 1
  while (isWhole(months[last]) && isOnScreen(months[last + 1])) last += 1

  const pages = months.slice(first, last + 1).flatMap((name) => {
    return loadedPages(name).map((page) => ({ ...page, month: name }))
  })

  function getNextPageParam (page) {
    if (page.nextCursor) return { month: page.month, cursor: page.nextCursor }

    const older = months[months.indexOf(page.month) + 1]
    return older ? { month: older } : null
  }

  return {
    queryKey: ['timeline', month],
    queryFn: async ({ pageParam, signal }) => {
      return { ...await fetchMonthPage({ api, ...pageParam, signal }), month: pageParam.month }
    },
    initialPageParam: { month },
    initialData: { pages, pageParams: pages.map(() => null) },
    getNextPageParam
  }
}
