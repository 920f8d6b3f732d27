// The phone's entry: it builds the real device and hands it to the app. The system also runs this
// file with no screen, to wake the backup.

import { createElement } from 'react'
import { AppRegistry } from 'react-native'

import { createCore } from '#core/core.js'
import { runInBackground } from '#core/run-in-background.js'
import { createDevice } from '#device/device.js'
import { Root } from '#views/root.jsx'

import app from './app.json'

const device = createDevice({ serverUrl: app.serverUrl })
const core = createCore({ device })

device.background.onWake(() => runInBackground(core))
AppRegistry.registerComponent(app.name, () => () => createElement(Root, { core }))
