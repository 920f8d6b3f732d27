// What a person does with the app lock and with locked folders, on a stand-in phone.

import { createHttpClient } from './http-client.js'
import { eventually } from './eventually.js'
import { addFile, lock, PASSWORD } from './sharing.js'

/** Waits for the system's prompt, and answers with 'face', 'passcode' or 'cancel'. */
export async function answerPrompt (phone, proof) {
  await eventually(() => {
    if (!phone.controls.biometrics.prompt()) throw new Error('No biometric prompt is open')
  })

  phone.controls.biometrics.answer(proof)
  await new Promise(setImmediate)
}

export async function turnLockOn (phone) {
  await Promise.all([phone.account().appLock.setEnabled(true), answerPrompt(phone, 'face')])
}

export function leaveFor ({ controls }, ms) {
  controls.appState.set('background')
  controls.clock.advance(ms)
  controls.appState.set('active')
}

/** Reaches the server as this phone, past the app. */
export function clientOf (phone) {
  return createHttpClient({ url: phone.device.serverUrl, token: phone.controls.secrets.token() })
}

/** A folder «خاص» that holds «وصية.txt». A null password leaves it open. */
export async function makePrivateFolder (phone, { password = PASSWORD } = {}) {
  const client = clientOf(phone)
  const folder = await client.createFolder('خاص')

  await addFile(client, folder, { name: 'وصية.txt', bytes: Buffer.from('سرّ') })
  if (password) await lock(client, folder, password)

  return folder
}
