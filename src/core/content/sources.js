// Where the screens get a file's bytes: its offline copy if it has one, otherwise the cache.
// What is under a lock comes from the server into memory, and never touches the phone's disk.

import { receive } from './receive.js'

async function localPath ({ cache, offline }, { file, part, ...options }) {
  return await offline.find({ file, part }) ?? cache.load({ file, part, ...options })
}

export async function pictureUri (account, { file, part, signal }) {
  const { api, device } = account
  if (!file.underLock) return device.fileSystem.uriOf(await localPath(account, { file, part, signal }))

  const base64 = await receive({ clock: device.clock, signal }, (transfer) => {
    return api.content.read({ fileId: file.id, part, ...transfer })
  })

  return `data:${part === 'content' ? file.mime : 'image/jpeg'};base64,${base64}`
}

export async function videoSource ({ api, device, offline }, file) {
  const path = await offline.find({ file, part: 'content' })
  const source = path ? { uri: device.fileSystem.uriOf(path) } : api.content.stream(file.id)

  return { source, isStreamed: !path }
}

/** Gives a function from `{ start, length }` to those bytes of the file, in base64. */
export async function openReader (account, { file, signal, onProgress }) {
  const { api, device } = account

  async function readFromServer (range) {
    const base64 = await receive({ clock: device.clock, signal }, (transfer) => {
      return api.content.readRange({ fileId: file.id, ...range, ...transfer })
    })
    onProgress(range.start + range.length)

    return base64
  }

  if (file.underLock) return readFromServer

  const path = await localPath(account, { file, part: 'content', signal, onProgress })
  return (range) => device.fileSystem.readBase64({ path, ...range })
}
