// Reads the server's routes and their inputs from /openapi.json, for tests that visit them all.

import { bodyOf } from './http-client.js'

/** Each of a route's `fields` is `{ name, in, required, schema }`, whether of its address or its body. */
export async function readRoutes (client) {
  const { paths, components } = bodyOf(await client.get('/openapi.json'))
  const resolve = (schema) => schema?.$ref ? components.schemas[schema.$ref.split('/').at(-1)] : schema

  function describeRoute ({ method, path, operation }) {
    const content = operation.requestBody?.content ?? {}
    const body = resolve(content['application/json']?.schema)
    const bodyFields = Object.entries(body?.properties ?? {}).map(([name, schema]) => (
      { name, in: 'body', required: body.required?.includes(name), schema: resolve(schema) }
    ))

    return {
      name: `${method} ${path}`,
      method,
      path,
      takesJson: body !== undefined,
      takesBytes: 'application/octet-stream' in content,
      fields: [...operation.parameters ?? [], ...bodyFields]
    }
  }

  return Object.entries(paths).flatMap(([path, operations]) => Object.entries(operations)
    .map(([method, operation]) => describeRoute({ method: method.toUpperCase(), path, operation })))
}

/** Puts each of `values` where the route wants it, and gives the arguments of a client's `send`. */
export function requestTo (route, { values, bytes }) {
  const entriesIn = (place) => route.fields
    .filter((field) => field.in === place && values[field.name] !== undefined)
    .map(({ name }) => [name, values[name]])

  const path = route.path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(asText(values[name])))
  const query = new URLSearchParams(entriesIn('query').map(([name, value]) => [name, asText(value)]))
  const address = query.size > 0 ? `${path}?${query}` : path

  if (route.takesJson) return [route.method, address, Object.fromEntries(entriesIn('body'))]
  return [route.method, address, route.takesBytes ? bytes : undefined]
}

function asText (value) {
  return typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value))
}
