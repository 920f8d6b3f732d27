// A small client for the API. It imports nothing from the server, so it loads under Jest too.

import { randomUUID } from 'node:crypto'
import { request } from 'node:http'
import { buffer } from 'node:stream/consumers'

/** Each call gives `{ status, headers, body, bytes, code }`, where `code` is the error's. */
export function createHttpClient ({ url, token }) {
  const grants = []

  async function send (method, path, body, { headers } = {}) {
    const isJson = body !== undefined && !ArrayBuffer.isView(body)
    const payload = isJson ? Buffer.from(JSON.stringify(body)) : body
    const allHeaders = {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(grants.length > 0 && { 'Folder-Grants': grants.join(',') }),
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(payload && { 'Content-Length': payload.byteLength }),
      ...headers
    }

    return readResponse(await new Promise((resolve, reject) => {
      request(url + path, { method, headers: allHeaders }, resolve).on('error', reject).end(payload)
    }))
  }

  return {
    url,
    token,
    grants,
    send,
    get: (...request) => send('GET', ...request),
    head: (...request) => send('HEAD', ...request),
    post: (...request) => send('POST', ...request),
    put: (...request) => send('PUT', ...request),
    patch: (...request) => send('PATCH', ...request),
    delete: (...request) => send('DELETE', ...request),

    async createFolder (name, parent) {
      return bodyOf(await send('POST', '/folders', { name, parentId: parent?.id ?? null }))
    },

    async list (folder) {
      return bodyOf(await send('GET', `/folders/${folder?.id ?? 'root'}/items?limit=1000`)).items
    }
  }
}

/** Signs in as a person would. An address that has an account gets a second device. */
export async function signIn ({
  url,
  codeFor,
  email = `${randomUUID()}@example.com`,
  deviceName = 'Pixel 8',
  displayName
}) {
  const stranger = createHttpClient({ url })
  const proof = await freshCode({ url, codeFor }, { email })
  const { token, user } = bodyOf(await stranger.post('/auth/signin', { ...proof, deviceName }))

  const client = createHttpClient({ url, token })
  return { ...client, email, user: displayName ? bodyOf(await client.patch('/me', { displayName })) : user }
}

/** Has a code mailed, and gives the `{ requestId, code }` that prove who holds the address. */
export async function freshCode ({ url, codeFor }, { email }) {
  const { requestId } = bodyOf(await createHttpClient({ url }).post('/auth/code', { email }))

  return { requestId, code: await codeFor(email) }
}

export async function deleteAccount (server, person) {
  return bodyOf(await person.delete('/me', await freshCode(server, person)))
}

/** For a step that only arranges a test: a refusal there stops the test and says why. */
export function bodyOf (response) {
  if (response.status >= 300) throw new Error(`The server answered ${response.status}: ${response.bytes}`)

  return response.body
}

async function readResponse (response) {
  const bytes = await buffer(response)
  const headers = new Headers(response.headers)
  const isJson = bytes.length > 0 && headers.get('Content-Type')?.startsWith('application/json')

  return {
    status: response.statusCode,
    headers,
    bytes,
    body: isJson ? JSON.parse(bytes) : undefined,
    code: headers.get('Error-Code') ?? undefined
  }
}
