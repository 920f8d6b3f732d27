// The Files screen on an account that holds some folders and files.

import { openApp } from './app.jsx'
import { addFile } from './sharing.js'

/** `made` maps each name to its item. `arrange({ owner, made })` runs before the app opens. */
export async function openFiles (server, { folders = [], files = [], arrange, prepare } = {}) {
  const owner = await server.signUp()
  const made = {}
  for (const name of folders) made[name] = await owner.createFolder(name)
  for (const name of files) made[name] = await addFile(owner, null, { name })
  await arrange?.({ owner, made })

  return { owner, made, app: await openApp({ server, email: owner.email, prepare }) }
}

export async function choose (app, itemName, action) {
  await app.longPress(itemName)
  await app.press(action)
}
