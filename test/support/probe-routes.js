// Sends well-formed requests to routes, with chosen ids in every place that takes an id.

import { randomUUID } from 'node:crypto'

import { ALL_PERMISSIONS } from '@khizana/common/permissions.js'

import { requestTo } from './api-routes.js'
import { addFile } from './sharing.js'
import { hashOf } from './uploads.js'

const TURNS = { read: 0, change: 1, startUpload: 2, signOut: 3 }

// A valid value for each field that some route requires, by the field's name.
const SAMPLES = {
  code: '00000000',
  keepBoth: true,
  name: 'اسم جديد',
  number: 1,
  password: '0000',
  perms: ALL_PERMISSIONS,
  requestId: randomUUID(),
  slug: 'AAAAAAAA',
  token: 'push-token',
  url: 'https://example.com/'
}

/**
 * `targets` are ids by what they name. `bytes` is the content to upload and to ask about, and `q`
 * is the text to search for.
 *
 * @returns {Promise<{ label: string, target?: string, response: object, ifUnknown?: object }[]>}
 * `ifUnknown` is the answer to the same request with an id that names nothing.
 */
export async function probeRoutes ({ routes, person, targets, bytes, q, publicId }) {
  const samples = { ...SAMPLES, ...aboutContent(bytes), q, publicId }
  const probes = []

  for (const route of routes.toSorted((first, second) => turnOf(first) - turnOf(second))) {
    const send = (values) => person.send(...requestTo(route, { values, bytes }))
    const idFields = route.fields.filter(takesId)
    const ownItem = idFields.length > 1 && await makeOwnItem(person, route)

    for (const values of sampleValues(route, samples)) {
      probes.push({ label: route.name, response: await send({ ...unknownIds(idFields), ...values }) })

      for (const field of idFields) {
        const sendWith = (id) => send({
          ...unknownIds(idFields),
          ...(ownItem && { id: ownItem.id }),
          ...values,
          [field.name]: asValueOf(field, id)
        })
        const ifUnknown = await sendWith(randomUUID())

        for (const [target, id] of targetsFor({ route, field, targets })) {
          const label = `${route.name} with ${field.name} = ${target}`
          probes.push({ label, target, ifUnknown, response: await sendWith(id) })
        }
      }
    }
  }

  return probes
}

export function mentions ({ response }, text) {
  return response.bytes.includes(text) || [...response.headers].join().includes(text)
}

function aboutContent (bytes) {
  const hash = hashOf(bytes)

  return { contentHash: hash, hash, hashes: [hash], sizeBytes: bytes.length }
}

// Reads go first, while there is still something to read. Uploads start late, since one that takes
// a target's id makes that id the caller's own. Signing out ends the walk.
function turnOf ({ method, path, fields }) {
  if (method === 'GET') return TURNS.read
  if (path === '/auth/signout') return TURNS.signOut

  return fields.some(({ name }) => name === 'contentHash') ? TURNS.startUpload : TURNS.change
}

function takesId (field) {
  return !(field.name in SAMPLES) && JSON.stringify(field.schema).includes('"uuid"')
}

function asValueOf (field, id) {
  return field.schema.type === 'array' ? [id] : id
}

function unknownIds (idFields) {
  const required = idFields.filter((field) => field.required)

  return Object.fromEntries(required.map((field) => [field.name, asValueOf(field, randomUUID())]))
}

// A route with two ids looks at the second only if the first is the caller's own.
function makeOwnItem (person, { path }) {
  if (path.startsWith('/folders/')) return person.createFolder('لي')
  if (path.startsWith('/files/')) return addFile(person, null)
}

// The app chooses an upload's id, so there the id of anything else is just an unknown one.
function targetsFor ({ route, field, targets }) {
  const namesAnUpload = route.path.startsWith('/uploads') && field.name === 'id'

  return Object.entries(targets).filter(([target]) => !namesAnUpload || target === 'upload')
}

/** One set of values for each choice that the route's required lists of choices allow. */
function sampleValues (route, samples) {
  let sets = [samples]

  for (const { name, required, schema } of route.fields.filter((field) => !takesId(field))) {
    if (!required || name in samples) continue
    if (!schema.enum) throw new Error(`${route.name} needs a sample value for "${name}"`)

    sets = sets.flatMap((values) => schema.enum.map((choice) => ({ ...values, [name]: choice })))
  }

  return sets
}
