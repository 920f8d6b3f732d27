// A video's conversion when it is cut short: by a full disk, a stop, or the death of its worker.

import { subscribe, unsubscribe } from 'node:diagnostics_channel'
import { readdirSync, readlinkSync, statSync } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { test } from 'node:test'

import { expect } from 'expect'
import pg from 'pg'

import { runTool } from '#server/media/ffmpeg.js'
import { eventually } from '#test/support/eventually.js'
import { bodyOf } from '#test/support/http-client.js'
import { NEEDS_LINUX } from '#test/support/linux.js'
import { clip } from '#test/support/pictures.js'
import { startProductionServer } from '#test/support/production-server.js'
import { upload } from '#test/support/uploads.js'

const ENDLESS_TONE = ['-f', 'lavfi', '-i', 'sine']

function nextChild () {
  return new Promise((resolve) => {
    subscribe('child_process', function onChild ({ process: child }) {
      child.once('spawn', () => {
        unsubscribe('child_process', onChild)
        resolve(child)
      })
    })
  })
}

function bytesOpenIn (folder, { pid }) {
  return readdirSync(`/proc/${pid}/fd`)
    .map((descriptor) => `/proc/${pid}/fd/${descriptor}`)
    .filter((path) => readlinkSync(path).startsWith(folder))
    .reduce((total, path) => total + statSync(path).size, 0)
}

async function whileNoCopyCanBeRecorded ({ env }, task) {
  const client = new pg.Client(env.DATABASE_URL)
  await client.connect()
  await client.query('begin; lock table objects in share mode')

  await task().finally(() => client.end())
}

test('a disk that fills as ffmpeg ends its file is a failure', NEEDS_LINUX, async () => {
  const args = [...ENDLESS_TONE, '-t', '0.1', '-flush_packets', '0', '-f', 's16le', '-y', '/dev/full']

  await expect(runTool('ffmpeg', { args })).rejects.toThrow(/No space left/)
})

test('a run that is stopped fails only once ffmpeg has ended', async () => {
  const stopping = new AbortController()
  const starting = nextChild()
  const running = runTool('ffmpeg', { args: [...ENDLESS_TONE, '-f', 'null', '-'], signal: stopping.signal })
  const ffmpeg = await starting

  stopping.abort()

  await expect(running).rejects.toThrow(/did not finish/)
  expect(ffmpeg.signalCode).toBe('SIGKILL')
})

test('a worker that is killed leaves no unsealed copy on the disk', NEEDS_LINUX, async (context) => {
  const TMPDIR = await mkdtemp(join(tmpdir(), 'khizana-scratch-'))
  context.after(() => rm(TMPDIR, { recursive: true }))
  const server = await startProductionServer({ env: { TMPDIR } })
  context.after(server.stop)
  const owner = await server.signUp()
  const video = await upload(owner, { bytes: await clip() })
  bodyOf(await owner.get(`/files/${video.id}/thumbnail`))

  await whileNoCopyCanBeRecorded(server, async () => {
    bodyOf(await owner.post('/links', { fileId: video.id }))
    await eventually(() => expect(bytesOpenIn(TMPDIR, server)).toBeGreaterThan(0))
    await server.kill('SIGKILL')
  })

  expect(readdirSync(TMPDIR)).toEqual([])
})
