// The files that a person picks by hand, as a source for the upload queue.

import { cleanName } from '@khizana/common/names.js'
import { createUploadList, hasContent } from './upload-list.js'

const NONE_FINISHED = { count: 0, bytes: 0 }

export function createManualUploads (account, { queue, localFiles, onChange }) {
  const { device, store, queryClient } = account
  const list = createUploadList(account, { name: 'uploads', onChange })
  // In memory only, as grants always are. They outlast the relock that the system's picker causes.
  const grantsByKey = new Map()
  let finished = NONE_FINISHED

  function destinationOf (folderId) {
    const { grants } = store.getState().folderLocks
    const path = queryClient.getQueryData(['folder', folderId ?? 'root'])?.path
    const isOnTheWay = (lockedId) => !path || path.some((folder) => folder.id === lockedId)

    return {
      folderId: folderId === 'root' ? null : folderId,
      grants: Object.fromEntries(Object.entries(grants).filter(([lockedId]) => isOnTheWay(lockedId)))
    }
  }

  function add ({ destination: { folderId, grants }, files }) {
    const shared = { source: 'upload', folderId, locksAbove: Object.keys(grants) }
    const uploads = files.map((file) => ({ key: device.newId(), ...shared, ...file }))

    for (const upload of uploads) grantsByKey.set(upload.key, Object.values(grants))
    if (list.open().length === 0) finished = NONE_FINISHED
    return list.add(uploads)
  }

  async function describePicked ({ name, path }) {
    const facts = path && await device.fileSystem.stat(path)
    if (!facts) return { name: cleanName(name), status: 'failed', lastError: 'not_copied' }

    return { name: cleanName(name), pickedName: path.split('/').pop(), sizeBytes: facts.sizeBytes }
  }

  async function pickDocuments ({ folderId }) {
    const destination = destinationOf(folderId)

    await device.fileSystem.makeDir(localFiles.pickedDir)
    const picked = await device.picker.pickDocuments({ intoDir: localFiles.pickedDir })

    await add({ destination, files: await Promise.all(picked.map(describePicked)) })
  }

  function addAssets ({ destination, assets }) {
    return add({ destination, files: assets.map((asset) => ({ asset, name: asset.name })) })
  }

  async function release (upload) {
    grantsByKey.delete(upload.key)
    if (upload.pickedName) await localFiles.remove(localFiles.pickedPath(upload.pickedName))
  }

  async function finish ({ upload }) {
    finished = { count: finished.count + 1, bytes: finished.bytes + upload.sizeBytes }
    await list.remove(upload)
    await release(upload)

    // The socket tells of each file. This covers a socket that is down.
    if (list.open().length > 0) return
    queryClient.invalidateQueries({ queryKey: ['items'] })
    queryClient.invalidateQueries({ queryKey: ['me'] })
  }

  const cancel = (upload) => Promise.all([queue.drop({ list, upload }), release(upload)])
  const findAll = (keys) => keys.map(list.find).filter(Boolean)

  function applyAnswer ({ upload, keepBoth }) {
    return keepBoth ? list.retry(upload, { keepBoth }) : cancel(upload)
  }

  // An answer for all also covers the files whose turn has not come yet.
  function answerDuplicate ({ key, keepBoth, isForAll }) {
    return Promise.all((isForAll ? list.all() : findAll([key])).map((upload) => {
      return upload.status === 'duplicate' ? applyAnswer({ upload, keepBoth }) : list.update(upload, { keepBoth })
    }))
  }

  async function takesFailure ({ upload, error }) {
    const isAnswered = error.code === 'duplicate_content' && upload.keepBoth !== undefined
    if (isAnswered) await applyAnswer({ upload, keepBoth: upload.keepBoth })

    return isAnswered
  }

  return {
    source: { list, finish, takesFailure, grantsFor: (upload) => grantsByKey.get(upload.key) },
    finished: () => finished,
    actions: {
      destinationOf,
      pickDocuments,
      addAssets,
      answerDuplicate,
      cancel: (keys) => Promise.all(findAll(keys).map(cancel)),
      retry: (keys) => Promise.all(findAll(keys).filter(hasContent).map((upload) => list.retry(upload)))
    }
  }
}
