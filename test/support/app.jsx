// Runs the app's real screens on a stand-in phone, for a test to use as a person would.

import { cleanupAsync, render, screen, within } from '@testing-library/react-native'
import { Platform, View } from 'react-native'

import { createStandInComponents } from '#dev/stand-ins/components.jsx'
import { Root } from '#views/root.jsx'

import { createHands } from './hands.js'
import { startPhone } from './phone.js'
import { startServerProcess } from './server-process.js'

// Testing Library drives one tree at a time, so a test's phones stand side by side in one.
const running = new Map()
let launchCount = 0

afterEach(async () => {
  const apps = [...running.keys()]
  running.clear()

  await cleanupAsync()
  await Promise.all(apps.map((app) => app.stop()))
})

/** One real server for the tests of a file. The object is filled in before the first test. */
export function serverForThisFile (options) {
  const server = {}

  beforeAll(async () => { Object.assign(server, await startServerProcess(options)) })
  afterAll(() => server.stop?.())

  return server
}

/**
 * Gives `startPhone`'s phone with `screen`, `user` and the verbs of hands.js added. It is signed in
 * to a new account, or to that of `email`. `prepare(app)` runs before anything is drawn.
 */
export async function openApp ({ server, signedIn = true, email, prepare, ...options }) {
  const { components, controls } = createStandInComponents()
  const app = await startPhone({ server, platform: Platform.OS, components, ...options })
  const { restart, reinstall } = app

  Object.assign(app.controls, controls)
  Object.assign(app, createHands(app), {
    restart: (how) => relaunch(app, () => restart(how)),
    reinstall: () => relaunch(app, reinstall),
    // As when Android closes the app's window and later opens another, in the same JavaScript.
    reopenScreens: () => relaunch(app, () => {})
  })

  if (signedIn) app.user = await app.signIn(email)
  await prepare?.(app)

  if (running.size === 0) render(<Phones />)
  draw(app)

  return app
}

async function relaunch (app, launch) {
  running.set(app, null)
  screen.rerender(<Phones />)

  await launch()
  draw(app)
}

function draw (app) {
  launchCount += 1
  const testID = `launch-${launchCount}`

  running.set(app, <View key={testID} testID={testID}><Root core={app.core} /></View>)
  screen.rerender(<Phones />)
  app.screen = within(screen.getByTestId(testID))
}

function Phones () {
  return <View>{[...running.values()]}</View>
}
