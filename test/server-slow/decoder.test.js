// The processes that decode photos, when one of them dies.

import { subscribe, unsubscribe } from 'node:diagnostics_channel'
import { after, test } from 'node:test'
import { MINUTE_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { createDecoder } from '#server/media/decoder.js'
import { UnreadableMedia } from '#server/media/unreadable-media.js'
import { photo } from '#test/support/pictures.js'

const decoder = createDecoder({ maxProcesses: 1, log: { warn () {} } })
after(() => decoder.close())

function killTheNextChild () {
  subscribe('child_process', function kill ({ process: child }) {
    child.once('spawn', () => {
      unsubscribe('child_process', kill)
      child.kill('SIGKILL')
    })
  })
}

test('a photo whose decoder died as it started can be tried again', { timeout: MINUTE_MS }, async () => {
  const request = { frame: await photo(), signal: new AbortController().signal }
  killTheNextChild()

  await expect(decoder.picturesOfFrame(request)).rejects.not.toBeInstanceOf(UnreadableMedia)

  expect(await decoder.picturesOfFrame(request)).toHaveProperty('thumbnail')
})
