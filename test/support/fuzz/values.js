// Values for a field of the API: those that its schema allows, and those just outside it.

import fc from 'fast-check'

const USUAL_MAX_LENGTH = 40

// Each of these is valid JSON text, and has broken some parser, column or header somewhere.
const AWKWARD_TEXT = [
  '', ' ', '\0', 'a\0b', '\ud83d', '\u202egpj.exe', '\r\nSet-Cookie: a=b', '.', '..', '../..', '%', '%00', '_',
  '\\', "'", '"', '{}', '{a,b}', '<b>', '__proto__', 'null', '١٢٣٤', 'ـــ', 'ً', 'ﷺ'.repeat(30), 'İß', '👨‍👩‍👧'
]
const AWKWARD_TIMES = [
  '0000-01-01T00:00:00Z', '0001-01-01T00:00:00+14:00', '1904-01-01T00:00:00Z', '1970-01-01T00:00:00',
  '2024-02-30T00:00:00Z', '2024-01-01T24:00:60Z', '9999-12-31T23:59:59-12:00', '+275760-09-13T00:00:00Z'
]
const AWKWARD_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 32, Number.MAX_SAFE_INTEGER, 2 ** 63, 1e308]
const WRONG_TYPES = [undefined, null, true, 7, 'text', [], [null], {}, { length: 1 }]

/** `known` holds real values by field name, and real `ids`, so that requests get past the gate. */
export function inside ({ name, schema }, known) {
  const generated = fromSchema(schema, known)

  return known[name] ? mostly(fc.constantFrom(...known[name]), generated) : generated
}

export function outside ({ schema }, known) {
  const { minLength, maxLength, minimum, maximum, maxItems } = schema
  const pastLimits = [
    minLength > 0 && 'س'.repeat(minLength - 1),
    maxLength && 'س'.repeat(maxLength + 1),
    minimum !== undefined && minimum - 1,
    maximum !== undefined && maximum + 1,
    maxItems && Array(maxItems + 1).fill(known.ids[0])
  ].filter((value) => value !== false)

  return fc.oneof(
    fc.constantFrom(...pastLimits, ...WRONG_TYPES),
    fc.constantFrom(...AWKWARD_TEXT, ...AWKWARD_TIMES, ...AWKWARD_NUMBERS),
    fromSchema(schema, known).map((value) => typeof value === 'string' ? `${value}x` : [value])
  )
}

/** Well encoded, like a cursor from some other list, so that it is the values that get judged. */
export function foreignCursor (known) {
  const value = fc.constantFrom('file', known.ids[0], ...AWKWARD_TEXT, ...AWKWARD_TIMES, ...AWKWARD_NUMBERS)
  const lastValue = mostly(fc.constant(known.ids[0]), value)

  return fc.tuple(fc.array(value, { maxLength: 2 }), lastValue)
    .map((values) => Buffer.from(JSON.stringify(values.flat())).toString('base64url'))
}

export function mostly (usual, other) {
  return fc.oneof({ arbitrary: usual, weight: 4 }, { arbitrary: other, weight: 1 })
}

function fromSchema (schema, known) {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((choice) => fromSchema(choice, known)))
  if (schema.enum) return fc.constantFrom(...schema.enum)
  if (Array.isArray(schema.type)) {
    return fc.oneof(...schema.type.map((type) => fromSchema({ ...schema, type }, known)))
  }

  switch (schema.type) {
    case 'null': return fc.constant(null)
    case 'boolean': return fc.boolean()
    case 'integer': return integer(schema)
    case 'string': return text(schema, known)
    case 'array': return fc.array(fromSchema(schema.items, known), { maxLength: schema.maxItems })
    case 'object': return fc.record(Object.fromEntries(
      Object.entries(schema.properties).map(([name, property]) => [name, fromSchema(property, known)])
    ))
    default: throw new Error(`No values can be made for ${JSON.stringify(schema)}`)
  }
}

function integer ({ minimum: min = Number.MIN_SAFE_INTEGER, maximum: max = Number.MAX_SAFE_INTEGER }) {
  return fc.oneof(fc.constantFrom(min, min + 1, max), fc.integer({ min, max }))
}

function text ({ format, pattern, minLength = 0, maxLength = USUAL_MAX_LENGTH }, known) {
  if (format === 'uuid') return mostly(fc.constantFrom(...known.ids), fc.uuid())
  if (format === 'email') return fc.emailAddress().map((email) => email.replace(/@.*/, '@example.com'))
  if (format === 'date-time') {
    return fc.oneof(fc.constantFrom(...AWKWARD_TIMES), fc.date().map((date) => date.toJSON()))
  }
  if (pattern) return fc.stringMatching(new RegExp(pattern))

  return fc.oneof(
    fc.constantFrom(...AWKWARD_TEXT),
    fc.string({ unit: 'grapheme', minLength, maxLength }),
    fc.string({ unit: 'binary', minLength: maxLength, maxLength })
  )
}
