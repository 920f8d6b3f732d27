// A phone whose account holds one photo in a folder.

import { phoneAndComputer } from './owner-phone.js'
import { photo } from './pictures.js'
import { addFile, lock, PASSWORD } from './sharing.js'

export async function addPhoto (person, folder) {
  return addFile(person, folder, { name: 'صورة.jpg', bytes: await photo({}) })
}

export async function folderWithPhoto ({ server, context }) {
  const { phone, computer } = await phoneAndComputer({ server, context })
  const folder = await computer.createFolder('العائلة')

  return { phone, computer, folder, file: await addPhoto(computer, folder) }
}

export async function photoUnderOpenLock ({ server, context }) {
  const { phone, computer, folder, file: beforeLock } = await folderWithPhoto({ server, context })
  await lock(computer, folder)
  await phone.account().folderLocks.unlock({ folderId: folder.id, password: PASSWORD })

  return { phone, beforeLock, file: await phone.account().api.files.file(beforeLock.id) }
}
