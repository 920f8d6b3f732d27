// The system's screens for choosing documents and for saving one.

import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker'
import uuid from 'react-native-uuid'

import { fileSystem } from './file-system.js'
import { pathOf, uriOf } from './file-uri.js'

function whenCancelled (answer) {
  return (error) => {
    if (error.code === errorCodes.OPERATION_CANCELED) return answer

    throw error
  }
}

// A picked address stops working soon, and an upload must outlive the app.
async function keepCopy ({ document, intoDir }) {
  const fileName = uuid.v4()
  const path = `${intoDir}/${fileName}`
  const files = [{ uri: document.uri, fileName }]
  const [copy] = await keepLocalCopy({ files, destination: 'cachesDirectory' })

  if (copy.status === 'success') {
    const copyPath = pathOf(copy.localUri)
    await fileSystem.move({ from: copyPath, to: path })
    // The library makes a folder for each copy.
    await fileSystem.remove(copyPath.replace(`/${fileName}`, ''))

    return path
  }

  await removeFailedCopy(fileName)

  // Android refuses to copy an empty file.
  if (document.size !== 0) return null
  await fileSystem.writeBase64({ path, base64: '' })

  return path
}

// Android leaves what it had written, which may be all the room that the phone had, and does not say where.
async function removeFailedCopy (fileName) {
  for (const folder of await fileSystem.list(fileSystem.cacheDir)) {
    if (await fileSystem.stat(`${folder.path}/${fileName}`)) await fileSystem.remove(folder.path)
  }
}

/** A file that could not be copied has a null `path`. */
async function pickDocuments ({ intoDir }) {
  const documents = await pick({ allowMultiSelection: true }).catch(whenCancelled([]))
  const picked = []

  for (const document of documents) {
    picked.push({ name: document.name, path: await keepCopy({ document, intoDir }) })
  }

  return picked
}

// iOS offers the file under the name in its path.
async function saveFile ({ path, name, mime }) {
  const options = { sourceUris: [uriOf(path)], fileName: name, mimeType: mime, copy: true }
  const [saved] = await saveDocuments(options).catch(whenCancelled([]))

  // Android reports saving an empty file as an error.
  if (saved?.error && (await fileSystem.stat(path))?.sizeBytes !== 0) throw new Error(saved.error)

  return Boolean(saved)
}

export const picker = { pickDocuments, saveFile }
