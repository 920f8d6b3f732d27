// The verbs of public links, for tests. It imports nothing from the server, so Jest can load it.

import { bodyOf } from './http-client.js'
import { eventually } from './eventually.js'

/** Makes a link and waits until its copy is ready or has failed. `path` is its address on the server. */
export async function publish (owner, file, { expiresAt } = {}) {
  bodyOf(await owner.post('/links', { fileId: file.id, expiresAt }))

  return eventually(async () => {
    const [link] = bodyOf(await owner.get(`/links?fileId=${file.id}`)).items
    if (link.status === 'preparing') throw new Error('The link is still being prepared')

    return { ...link, path: `/p/${link.slug}` }
  })
}

export function browse (client, path) {
  return client.get(path, undefined, { headers: { Accept: 'text/html,application/xhtml+xml,*/*;q=0.8' } })
}
