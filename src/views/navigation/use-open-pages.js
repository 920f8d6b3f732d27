// Follows the router, which knows only the page in front, and remembers the pages behind it.

import { useState } from 'react'
import { useLocation, useNavigationType } from 'react-router-native'

import { NO_PAGES, pagesAfter } from './open-pages.js'

export function useOpenPages () {
  const location = useLocation()
  const action = useNavigationType()
  const [pages, setPages] = useState(NO_PAGES)

  if (pages.stack.at(-1)?.location.key === location.key) return pages

  const next = pagesAfter(pages, { action, location })
  setPages(next)
  return next
}
