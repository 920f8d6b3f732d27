// The preview's video player and web view, made of the browser's own elements.

import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react'
import { View } from 'react-native'

import { createStandInComponents } from './components.jsx'

const DOCUMENT_PAGE = '/dev/document-page'
const FILL = { position: 'absolute', width: '100%', height: '100%', border: 0 }
const BRIDGE = '<script>ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, "*") }</script>'

// A <video> cannot send headers, so the whole clip is fetched first.
function Video ({ source, paused, onLoad, onError, style, accessibilityLabel }) {
  const [clipUrl, setClipUrl] = useState()

  const fetchClip = useEffectEvent(() => {
    fetch(source.uri, { headers: source.headers })
      .then((response) => response.blob())
      .then((clip) => setClipUrl(URL.createObjectURL(clip)), onError)
  })
  useEffect(() => { fetchClip() }, [source.uri])

  return (
    <View style={style} accessibilityLabel={accessibilityLabel}>
      <video src={clipUrl} controls autoPlay={!paused} onLoadedData={onLoad} onError={onError} style={FILL} />
    </View>
  )
}

// The bridge must exist before the page's own script runs, so it is written in ahead of the page.
function WebView ({ onMessage, style, accessibilityLabel, ref }) {
  const frame = useRef(null)
  const [html, setHtml] = useState()

  useImperativeHandle(ref, () => ({
    postMessage: (text) => frame.current.contentWindow.postMessage(text, '*')
  }), [])

  useEffect(() => {
    fetch(DOCUMENT_PAGE)
      .then((response) => response.text())
      .then((text) => setHtml(`<!doctype html>${BRIDGE}${text}`))
  }, [])

  useEffect(() => {
    function hear (event) {
      if (event.source === frame.current.contentWindow) onMessage(event.data)
    }
    window.addEventListener('message', hear)

    return () => window.removeEventListener('message', hear)
  }, [onMessage])

  return (
    <View style={style}>
      <iframe ref={frame} title={accessibilityLabel} srcDoc={html} style={FILL} />
    </View>
  )
}

export function createBrowserComponents () {
  const { components, controls } = createStandInComponents()

  return { components: { ...components, Video, WebView }, controls }
}
