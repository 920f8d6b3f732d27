// Makes the two test logins and what they own. It goes through the API, as two phones would.

import { DAY_MS } from '@khizana/common/time.js'
import { eq } from 'drizzle-orm'

import { users } from '#server/db/schema/accounts.js'
import { bodyOf, signIn } from '#test/support/http-client.js'
import { lock, share } from '#test/support/sharing.js'
import { upload } from '#test/support/uploads.js'

import { LEASE, NOTES, pdfOf } from './documents.js'
import { landscape } from './landscape.js'

export const TEST_LOGINS = {
  owner: { email: 'owner@example.com', displayName: 'سلمى' },
  guest: { email: 'guest@example.com', displayName: 'عمر' }
}

const GALLERY_SIZE = 22
const DAYS_BETWEEN_PHOTOS = 3

export async function isSeeded ({ db }) {
  return await db.$count(users, eq(users.email, TEST_LOGINS.owner.email)) > 0
}

export async function seed ({ url, codeFor }) {
  const owner = await signIn({ url, codeFor, ...TEST_LOGINS.owner })
  const guest = await signIn({ url, codeFor, ...TEST_LOGINS.guest })

  await seedGallery(owner)
  await seedFamilyFolder({ owner, guest })
  await seedOfficeFolder({ owner, guest })

  return { owner, guest }
}

async function seedGallery (owner) {
  for (let number = 0; number < GALLERY_SIZE; number++) {
    await addPhoto(owner, { number, source: 'gallerySync' })
  }
}

async function seedFamilyFolder ({ owner, guest }) {
  const family = await owner.createFolder('العائلة')
  await upload(owner, { folder: family, name: 'عقد الإيجار.pdf', bytes: await pdfOf(LEASE) })
  await addNote(owner, { folder: family, note: NOTES.shopping })

  const cover = await addPhoto(owner, { number: GALLERY_SIZE, folder: family })
  bodyOf(await owner.post('/links', { fileId: cover.id }))

  const papers = await owner.createFolder('أوراق رسمية', family)
  await addNote(owner, { folder: papers, note: NOTES.renewals })
  await lock(owner, papers)

  const trip = await owner.createFolder('رحلة صلالة', family)
  await share(owner, trip, guest, { upload: true, rename: true })
  await addNote(owner, { folder: trip, note: NOTES.trip })
  await addPhoto(owner, { number: GALLERY_SIZE + 1, folder: trip })
  await addPhoto(guest, { number: GALLERY_SIZE + 2, folder: trip })
}

async function seedOfficeFolder ({ owner, guest }) {
  const office = await guest.createFolder('المكتب')
  await addNote(guest, { folder: office, note: NOTES.meeting })
  await share(guest, office, owner, { upload: true })
}

async function addPhoto (person, { number, ...place }) {
  const takenAt = new Date(Date.now() - number * DAYS_BETWEEN_PHOTOS * DAY_MS)
  const bytes = await landscape({ number, takenAt })

  return upload(person, { name: `IMG_${2100 - number}.JPG`, bytes, ...place })
}

function addNote (person, { folder, note }) {
  return upload(person, { folder, name: note.name, bytes: Buffer.from(note.lines.join('\n')) })
}
