// A temporary file for what ffmpeg writes, which is not sealed yet.

import { randomUUID } from 'node:crypto'
import { open, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const PRIVATE_FILE = 0o600

/**
 * Calls `task(path)`. Another process may be given the path, and must end before the task does:
 * afterwards the same path can lead to any file that this process has open.
 */
export async function withScratchFile (task) {
  const path = join(tmpdir(), `khizana-${randomUUID()}`)
  const file = await open(path, 'wx', PRIVATE_FILE)

  try {
    if (process.platform !== 'linux') return await task(path)

    // Linux can reach a file that has no name, and frees it even if this process is killed.
    await rm(path)
    return await task(`/proc/${process.pid}/fd/${file.fd}`)
  } finally {
    await file.close()
    await rm(path, { force: true })
  }
}
