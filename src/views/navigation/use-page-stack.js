// The open pages from the current tab to the one in front, each as `{ key, location }`.

import { createContext, useContext } from 'react'

export const PageStackContext = createContext([])

export function usePageStack () {
  return useContext(PageStackContext)
}
