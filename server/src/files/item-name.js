// Checks a typed name, and gives the columns that are stored for a name.

import { nameKey, nameProblem } from '@khizana/common/names.js'
import { searchKey } from '@khizana/common/search.js'
import { tidyText } from '@khizana/common/text.js'

import { ApiError } from '#server/http/api-error.js'

const MESSAGES = {
  empty: () => 'A name cannot be empty',
  reserved: () => 'A name cannot be . or ..',
  forbidden: ({ character }) => `A name cannot contain ${character}`,
  tooLong: ({ limit }) => `A name can have at most ${limit} characters`
}

export function checkedName ({ name, type }) {
  const problem = nameProblem({ name, type })
  if (problem) throw new ApiError('invalid_name', { message: MESSAGES[problem.reason](problem), ...problem })

  return tidyText(name)
}

export function nameColumns (name) {
  return { name, nameKey: nameKey(name), searchKey: searchKey(name) }
}
