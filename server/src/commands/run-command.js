// Runs an operator's command with the server's own settings. It is safe beside a running server.

import { isOutage } from '#server/http/outage.js'
import { createLog } from '#server/log.js'
import { openServices } from '#server/services.js'
import { SettingError, readSettings } from '#server/settings.js'

/** `command(services, { print })` gives false to make the exit code 1. */
export async function runCommand (command) {
  let services

  try {
    services = await openServices({ settings: readSettings(process.env), log: createLog({ level: 'silent' }) })
    process.exitCode = await command(services, { print: console.log }) ? 0 : 1
  } catch (error) {
    if (!(error instanceof SettingError) && !isOutage(error)) throw error

    console.error(error.message)
    process.exitCode = 1
  } finally {
    await services?.close()
  }
}
