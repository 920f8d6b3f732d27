// The app's screens on an account that already holds some files.

import { openApp } from './app.jsx'
import { addFile, lock, PASSWORD } from './sharing.js'

export const BINARY = Buffer.from([0, 1, 2, 3])

/** `files` maps each name to its bytes. */
export async function appWith (server, files) {
  const owner = await server.signUp()
  for (const [name, bytes] of Object.entries(files)) await addFile(owner, null, { name, bytes })

  return openApp({ server, email: owner.email })
}

export async function appWithLockedFolder (server) {
  const owner = await server.signUp()
  const folder = await owner.createFolder('خاص')
  await addFile(owner, null, { name: 'عام.txt' })
  await addFile(owner, folder, { name: 'سري.dwg', bytes: BINARY })
  await lock(owner, folder)

  return openApp({ server, email: owner.email })
}

export async function unlock (app) {
  await app.type('كلمة المرور', PASSWORD)
  await app.press('فتح المجلد')
}
