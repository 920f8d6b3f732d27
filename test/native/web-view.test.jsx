// The web view that shows documents.

import { render, screen } from '@testing-library/react-native'

import { mockNativeModules } from './support/native-modules.js'

const native = mockNativeModules()
const { WebView } = require('#device/web-view.jsx')

test('the web view opens its own page and refuses any other', () => {
  render(<WebView testID='page' />)
  const { newSource: source, onShouldStartLoadWithRequest } = screen.getByTestId('page').props

  onShouldStartLoadWithRequest({ nativeEvent: { url: source.uri, lockIdentifier: 1 } })
  onShouldStartLoadWithRequest({ nativeEvent: { url: 'https://elsewhere.test/', lockIdentifier: 2 } })

  const answers = native.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.calls
  expect(answers).toEqual([[true, 1], [false, 2]])
})
