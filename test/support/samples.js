// Real files from phones, which are not in the repository. SAMPLES_DIR names their folder.

import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

/** The options of a test that reads a sample. */
export const NEEDS_SAMPLES = { skip: !process.env.SAMPLES_DIR && 'SAMPLES_DIR is not set' }

export function sample (name) {
  return readFile(join(process.env.SAMPLES_DIR, name))
}
