// `npm run verify`: reads every stored file back and checks every account's total.

import { verifyEverything } from '#server/verifying/verify-everything.js'
import { runCommand } from './run-command.js'

await runCommand(verifyEverything)
