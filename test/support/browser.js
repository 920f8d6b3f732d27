// Starts the system's Chromium for the tests that need a real browser.

import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

import { chromium } from 'playwright-core'

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

// The browser is to reach nothing but the servers that a test starts.
const QUIET = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync'
]

export function launchBrowser () {
  return chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? findChromium(), args: QUIET })
}

function findChromium () {
  const folders = process.env.PATH.split(delimiter)
  const found = PROGRAM_NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync)
  if (!found) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH to it.')

  return found
}
