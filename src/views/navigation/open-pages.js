// Which pages are open after each move through the router's history. `stack` runs from the
// current tab to the page in front, and `tabs` holds every tab that has been visited.
// A page is `{ key, location }`, and stays mounted for as long as its key is listed.

import { TABS } from './tabs.js'

export const NO_PAGES = { tabs: [], stack: [] }

export function pagesAfter ({ tabs, stack }, { action, location }) {
  if (TABS.some((tab) => tab.path === location.pathname)) return withTab({ tabs, location })

  const index = stack.findIndex((page) => page.location.key === location.key)
  if (index >= 0) return { tabs, stack: stack.slice(0, index + 1) }

  const behind = action === 'REPLACE' && stack.length > 1 ? stack.slice(0, -1) : stack
  return { tabs, stack: [...behind, { key: location.key, location }] }
}

function withTab ({ tabs, location }) {
  const page = { key: location.pathname, location }
  const others = tabs.filter((tab) => tab.key !== page.key)

  // The order is fixed, since a list that is moved among its siblings can lose its place.
  return { tabs: [...others, page].sort((first, second) => (first.key < second.key ? -1 : 1)), stack: [page] }
}
