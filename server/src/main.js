// The production entry: `npm start`.

import { readSettings, SettingError } from './settings.js'
import { startServer } from './start-server.js'

const stopAsked = new Promise((resolve) => {
  process.on('SIGTERM', resolve)
  process.on('SIGINT', resolve)
})

try {
  const { services, stop } = await startServer({ settings: readSettings(process.env) })

  services.log.info({ signal: await stopAsked }, 'stopping')
  await stop()
  services.log.info('stopped')
} catch (error) {
  if (!(error instanceof SettingError)) throw error

  console.error(error.message)
  process.exitCode = 1
}
