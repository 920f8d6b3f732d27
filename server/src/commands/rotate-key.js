// `npm run rotate-key`: moves every blob's key from OLD_MASTER_KEY to MASTER_KEY.

import { rotateMasterKey } from '#server/storage/rotate-master-key.js'
import { runCommand } from './run-command.js'

await runCommand(rotateMasterKey)
