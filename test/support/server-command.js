// Runs one of the server's commands, such as `verify`, as a process with only these settings.

import { execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'

export function runServerCommand (name, env) {
  const script = fileURLToPath(import.meta.resolve(`#server/commands/${name}.js`))

  return new Promise((resolve) => {
    execFile(process.execPath, [script], { env }, (error, stdout, stderr) => {
      resolve({ exitCode: error ? error.code : 0, output: stdout + stderr })
    })
  })
}
