// Sends every route requests made from its own schema, some valid and some just outside it.

import { ERRORS } from '@khizana/common/errors.js'
import { DAY_MS } from '@khizana/common/time.js'
import fc from 'fast-check'

import { readRoutes, requestTo } from '../api-routes.js'
import { newPhotoBytes } from '../gallery-upload.js'
import { bodyOf } from '../http-client.js'
import { addFile, beginUpload, PASSWORD, pathOf, share } from '../sharing.js'
import { hashOf } from '../uploads.js'
import { foreignCursor, inside, mostly, outside } from './values.js'

const BYTES = Buffer.from('محتوى الملف')
const BROKEN_BODIES = ['', '{', 'null', '[]', '"text"', '{"__proto__":{"name":1}}', '['.repeat(50_000)]

/**
 * Each round gives a fresh account `perRoute` requests to every route.
 * @returns {Promise<{ failures: object[], counts: object }>} `counts` are by status
 */
export async function fuzzRoutes (server, { seed, requests, perRoute = 10 }) {
  const routes = (await readRoutes(server.stranger))
    .sort((first, second) => Number(signsOut(first)) - Number(signsOut(second)))
  const rounds = Math.ceil(requests / routes.length / perRoute)
  const failures = []
  const counts = {}

  for (let round = 0; round < rounds; round++) {
    // A day on, so that no rate limit hides a route.
    server.advanceClock(DAY_MS)
    const { person, known } = await furnishedAccount(server)

    for (const [index, route] of routes.entries()) {
      const sampling = { seed: (seed + round) * routes.length + index, numRuns: perRoute, unbiased: true }

      for (const request of fc.sample(requestsFor(route, known), sampling)) {
        const response = await person.send(...request)
        counts[response.status] = (counts[response.status] ?? 0) + 1
        if (!isOrderly(response)) failures.push({ seed: seed + round, request, status: response.status })
      }
    }
  }

  return { failures, counts }
}

function signsOut (route) {
  return route.path === '/auth/signout'
}

function isOrderly ({ status, code }) {
  return status < 400 || (status < 500 && ERRORS[code]?.status === status)
}

function requestsFor (route, known) {
  const knownHere = { ...known, id: known.idsByArea[route.path.split('/')[1]] }
  const toRequest = (values) => requestTo(route, { values, bytes: BYTES })

  const valueByName = route.fields.map((field) => [field.name, valueOf(field, knownHere)])
  const valid = fc.record(Object.fromEntries(valueByName))
  if (route.fields.length === 0) return valid.map(toRequest)

  const withOneWrong = route.fields.map((field) => fc.tuple(valid, outside(field, known))
    .map(([values, wrong]) => ({ ...values, [field.name]: wrong })))
  const wellFormed = fc.oneof(valid, fc.oneof(...withOneWrong)).map(toRequest)
  if (!route.takesJson) return wellFormed

  const broken = fc.tuple(wellFormed, fc.constantFrom(...BROKEN_BODIES)).map(([[method, address], body]) =>
    [method, address, Buffer.from(body), { headers: { 'Content-Type': 'application/json' } }])
  return mostly(wellFormed, broken)
}

function valueOf (field, known) {
  if (field.name === 'cursor') return fc.option(foreignCursor(known), { nil: undefined, freq: 2 })

  return field.required ? inside(field, known) : fc.option(inside(field, known), { nil: undefined })
}

async function furnishedAccount (server) {
  const [person, friend] = await Promise.all([server.signUp(), server.signUp()])

  // Each area has items of its own, so that deleting in one leaves the others something to work on.
  const newFolder = async () => (await person.createFolder('عمل')).id
  const newFile = async (file) => (await addFile(person, null, file)).id
  const photoId = await newFile({ bytes: newPhotoBytes() })
  const shared = await person.createFolder('مشترك')
  const trashed = await addFile(person, shared)
  bodyOf(await person.delete(pathOf(trashed)))

  const idsByArea = {
    folders: [await newFolder(), await newFolder(), await newFolder(), await newFolder()],
    files: [await newFile(), await newFile(), await newFile(), await newFile()],
    trash: [trashed.id],
    uploads: [(await beginUpload(person, shared, BYTES)).id],
    shares: [
      (await share(person, shared, friend)).id,
      (await share(friend, await friend.createFolder('صور'), person)).id
    ],
    links: [bodyOf(await person.post('/links', { fileId: photoId })).id]
  }

  const known = {
    idsByArea,
    ids: Object.values(idsByArea).flat(),
    itemId: [shared.id],
    fileId: [photoId],
    publicId: [friend.user.publicId],
    password: [PASSWORD],
    currentPassword: [PASSWORD],
    contentHash: [hashOf(BYTES)],
    sizeBytes: [BYTES.length],
    url: ['https://example.com/مقال?q=1', 'http://example.com/%', 'https://example.com/\ud83d']
  }

  return { person, known }
}
