// Stand-ins for the camera, the video player and the web view. They draw an empty box, and a test
// drives them through `controls`.

import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react'
import { View } from 'react-native'

function keepListed (list, entry) {
  list.push(entry)

  return () => { list.splice(list.indexOf(entry), 1) }
}

export function createStandInComponents () {
  const scanners = []
  const videos = []
  const webViews = []

  function Scanner ({ active, onScan, style }) {
    useEffect(() => active ? keepListed(scanners, onScan) : undefined, [active, onScan])

    return <View style={style} />
  }

  function Video ({ source, paused, onLoad, onError, style, accessibilityLabel }) {
    const reportLoaded = useEffectEvent(() => onLoad?.())

    useEffect(() => { reportLoaded() }, [source.uri])
    useEffect(() => keepListed(videos, { source, paused, fail: onError }), [source, paused, onError])

    return <View style={style} accessibilityLabel={accessibilityLabel} />
  }

  function WebView ({ onMessage, onError, style, accessibilityLabel, ref }) {
    const [received] = useState([])

    useImperativeHandle(ref, () => ({ postMessage (text) { received.push(text) } }), [received])
    useEffect(() => {
      return keepListed(webViews, { received, send: onMessage, fail: onError })
    }, [received, onMessage, onError])

    return <View style={style} accessibilityLabel={accessibilityLabel} />
  }

  return {
    components: { Scanner, Video, WebView },

    controls: {
      videos,
      webViews,
      scannerIsOn: () => scanners.length > 0,
      scan: (text) => scanners.forEach((onScan) => onScan(text))
    }
  }
}
