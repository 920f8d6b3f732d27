// A signed-in phone beside a second device of the same person, which changes things behind its back.

import { fileIdOf } from '#core/content/part-name.js'

import { startPhone } from './phone.js'

/** The phone is stopped when the test of `context` ends. Pass `person` to sign in as someone who exists. */
export async function phoneAndComputer ({ server, context, person, platform = 'ios' }) {
  const computer = person ?? await server.signUp()
  const phone = await startPhone({ server, platform })
  context.after(phone.stop)
  await phone.signIn(computer.email)

  return { phone, computer }
}

/** The ids of the files that have anything on the phone's disk. */
export function idsOnDisk (phone) {
  return [...new Set(phone.controls.files.paths().map((path) => fileIdOf(path.split('/').at(-1))))]
}

export function downloadsOf (phone, { file, part = 'content' }) {
  return phone.controls.network.requests.filter(({ path }) => path === `/files/${file.id}/${part}`)
}

/** Every download of a file's content gives its first bytes and then nothing. Gives the undo. */
export function stallDownloads (phone) {
  return phone.controls.network.intercept((request, send) => {
    if (!request.path.endsWith('/content')) return send()

    return new Response(new ReadableStream({ start: (stream) => stream.enqueue(new Uint8Array(9)) }))
  })
}
