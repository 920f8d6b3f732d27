// Draws the open pages one over another. Those behind stay mounted, so a list keeps its place
// and the back gesture has a page to uncover.

import { useLayoutEffect } from 'react'
import { Keyboard } from 'react-native'

import { StackedPage } from './stacked-page.jsx'
import { PageStackContext } from './use-page-stack.js'

export function PageStack ({ openPages: { tabs, stack } }) {
  const front = stack.at(-1)
  const pushed = stack.slice(1)

  // A field on the page that goes behind would keep the keyboard open. As a clean-up, this runs
  // before a field on the new page can take the focus.
  useLayoutEffect(() => () => Keyboard.dismiss(), [front.key])

  return (
    <PageStackContext value={stack}>
      {[...tabs, ...pushed].map((page) => (
        <StackedPage
          key={page.key}
          location={page.location}
          isPushed={pushed.includes(page)}
          inFront={page === front}
          visible={stack.slice(-2).includes(page)}
        />
      ))}
    </PageStackContext>
  )
}
