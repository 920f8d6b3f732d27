// The production entry: `npm start`.

import { releaseMemoryWhenQuiet } from './release-memory.js'
import { readSettings, SettingError } from './settings.js'
import { startServer } from './start-server.js'

const stopAsked = new Promise((resolve) => {
  process.on('SIGTERM', resolve)
  process.on('SIGINT', resolve)
})

// The log may lie on the disk that is full. Losing lines of it must not stop the server.
process.stdout.on('error', () => {})

try {
  const { services, stop } = await startServer({ settings: readSettings(process.env) })
  releaseMemoryWhenQuiet(services.log)

  services.log.info({ signal: await stopAsked }, 'stopping')
  await stop()
  services.log.info('stopped')
} catch (error) {
  if (!(error instanceof SettingError)) throw error

  console.error(error.message)
  process.exitCode = 1
}
