// Doing one thing to many items.

import { test } from 'node:test'

import { expect } from 'expect'

import { ApiError } from '#core/api/api-error.js'
import { runForEach } from '#core/files/run-for-each.js'

const items = ['first', 'second', 'third']

test('stopping lets the item under way finish and starts no other', async () => {
  const controller = new AbortController()
  const run = () => controller.abort()

  const { done, failed } = await runForEach({ items, run, signal: controller.signal })

  expect({ done, failed }).toEqual({ done: ['first'], failed: [] })
})

test('a lock that the person left closed is not asked about again', async () => {
  const asked = []

  const { failed } = await runForEach({
    items,
    run: () => Promise.reject(new ApiError({ code: 'folder_locked', folderId: 'vault' })),
    unlock (folderId) {
      asked.push(folderId)
      return false
    }
  })

  expect(asked).toEqual(['vault'])
  expect(failed.map(({ item }) => item)).toEqual(items)
})
