// Runs Metro, which serves the app's JavaScript to a debug build on a phone or an emulator.

import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'

const ROOT = join(import.meta.dirname, '..')
const CLI = join(ROOT, 'node_modules/react-native/cli.js')

export function startMetro ({ host, port }) {
  const args = [CLI, 'start', '--no-interactive', '--host', host, '--port', port]
  const metro = spawn(process.execPath, args, { cwd: ROOT, stdio: ['ignore', 'ignore', 'inherit'] })
  const ended = once(metro, 'exit')

  async function stop () {
    metro.kill()
    await ended
  }

  return { url: `http://${host}:${port}`, ended, stop }
}
