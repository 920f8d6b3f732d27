// Keeps items offline on a phone, and waits for them to get there.

import { expect } from 'expect'

import { eventually } from './eventually.js'
import { phoneAndComputer } from './owner-phone.js'
import { addFile } from './sharing.js'

export const summaryOf = (phone, item) => phone.state().offline.kept[item.id]

export function reaches (phone, item, summary) {
  return eventually(() => expect(summaryOf(phone, item)).toMatchObject(summary))
}

export async function keep (phone, item) {
  await phone.account().offline.keep(item)
  await reaches(phone, item, { status: 'saved' })
}

export async function folderWithFile ({ server, context }) {
  const { phone, computer } = await phoneAndComputer({ server, context })
  const folder = await computer.createFolder('السفر')
  const file = await addFile(computer, folder, { bytes: Buffer.from('تذكرة إلى صلالة') })

  return { phone, computer, folder, file }
}
