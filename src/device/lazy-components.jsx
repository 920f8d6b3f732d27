// The camera, the video player and the web view, each loaded when it is first drawn.

import { lazy, Suspense } from 'react'
import { View } from 'react-native'

function loadedOnFirstUse (load) {
  const Loaded = lazy(async () => ({ default: await load() }))

  return function LazyComponent (props) {
    return <Suspense fallback={<View style={props.style} />}><Loaded {...props} /></Suspense>
  }
}

export const Scanner = loadedOnFirstUse(async () => (await import('./scanner.jsx')).Scanner)
export const Video = loadedOnFirstUse(async () => (await import('./video.jsx')).Video)
export const WebView = loadedOnFirstUse(async () => (await import('./web-view.jsx')).WebView)
