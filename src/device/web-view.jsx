// Shows the app's own page for PDFs and text, and nothing else. A document reaches it in messages,
// so it needs no access to files or the network.

import { MainBundlePath } from '@dr.pogodin/react-native-fs'
import { Platform } from 'react-native'
import { WebView as NativeWebView } from 'react-native-webview'

import { uriOf } from './file-uri.js'

const PAGE = '/web/document-viewer/index.html'
const SOURCE = { uri: uriOf((Platform.OS === 'ios' ? MainBundlePath : '/android_asset') + PAGE) }

// An address outside this list would open in the browser, so all are listed and then refused.
const EVERY_ORIGIN = ['*']

const isOwnPage = ({ url }) => url.startsWith('file://') && url.endsWith(PAGE)

export function WebView ({ onMessage, onError, ...viewProps }) {
  return (
    <NativeWebView
      {...viewProps}
      source={SOURCE}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      incognito
      cacheEnabled={false}
      allowsLinkPreview={false}
      // The page is told the system's text size, and would otherwise get it twice.
      textZoom={100}
    />
  )
}
