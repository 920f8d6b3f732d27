// Steps for tests about the order and the pages of a list.

import { SECOND_MS } from '@khizana/common/time.js'

import { bodyOf } from './http-client.js'
import { addFile } from './sharing.js'

// Two at a time, so that every list here crosses the edge of a page.
export async function namesAt (person, path, query) {
  const page = bodyOf(await person.get(`${path}?${new URLSearchParams({ limit: 2, ...query })}`))
  const later = page.nextCursor ? await namesAt(person, path, { ...query, cursor: page.nextCursor }) : []

  return [...page.items.map((item) => item.name), ...later]
}

/** Names with an extension become files of one byte a character, and the others folders. */
export async function personWith (server, names) {
  const person = await server.signUp()

  for (const name of names) {
    server.advanceClock(SECOND_MS)
    if (name.includes('.')) await addFile(person, null, { name, bytes: Buffer.from(name, 'latin1') })
    else await person.createFolder(name)
  }

  return person
}
