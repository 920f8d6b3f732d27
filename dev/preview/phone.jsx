// The preview's entry: the real app on a stand-in phone. `window.phone` lets the panel and the
// browser tests play the world around it.

import { createRoot } from 'react-dom/client'
import { I18nManager, StyleSheet, View } from 'react-native'

import { createCore } from '#core/core.js'
import { runInBackground } from '#core/run-in-background.js'
import { createBrowserComponents } from '#dev/stand-ins/browser-components.jsx'
import { createStandInDevice } from '#dev/stand-ins/device.js'
import { Root } from '#views/root.jsx'

// The native projects force right-to-left, for which the browser's I18nManager has no switch.
Object.assign(I18nManager, { isRTL: true, getConstants: () => ({ isRTL: true }) })

const { components, controls: componentControls } = createBrowserComponents()
const { device, controls } = createStandInDevice({ serverUrl: `${window.location.origin}/api`, components })
const core = createCore({ device })

device.background.onWake(() => runInBackground(core))
window.phone = { core, controls: { ...controls, ...componentControls } }

createRoot(document.getElementById('phone')).render(
  <View dir='rtl' style={StyleSheet.absoluteFill}>
    <Root core={core} />
  </View>
)
