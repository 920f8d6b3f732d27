// The job worker: thumbnails and previews, the cleaned copies behind public links, and the chores.

import { setMaxListeners } from 'node:events'
import { availableParallelism } from 'node:os'

import { failLinks, makePublicPhoto, makePublicVideo } from '#server/links/make-copy.js'
import { createDecoder } from '#server/media/decoder.js'
import { isFfmpegInstalled } from '#server/media/ffmpeg.js'
import { makePictures, recordNoPictures } from '#server/media/make-pictures.js'
import { scheduleChores } from './chores.js'
import { workLane } from './lane.js'

// Each photo being decoded is a process of its own, with the whole picture in memory.
const MAX_PHOTOS_AT_ONCE = 8
// A job also waits for the disk and the database, and one more keeps the cores busy meanwhile.
const PHOTOS_TO_FILL_THE_CORES = availableParallelism() + 1

const LANES = [
  {
    kind: 'pictures',
    width: Math.min(PHOTOS_TO_FILL_THE_CORES, MAX_PHOTOS_AT_ONCE),
    task: { run: makePictures, giveUp: recordNoPictures }
  },
  { kind: 'publicPhoto', width: 2, task: { run: makePublicPhoto, giveUp: failLinks } },
  { kind: 'publicVideo', width: 2, task: { run: makePublicVideo, giveUp: failLinks } }
]

export async function startWorker (services) {
  const hasFfmpeg = await isFfmpegInstalled()
  if (!hasFfmpeg) services.log.warn('ffmpeg is not installed: videos get no poster and no public link')

  const jobsAtOnce = LANES.reduce((sum, lane) => sum + lane.width, 0)
  const decoder = createDecoder({ maxProcesses: jobsAtOnce, log: services.log })
  const workshop = { ...services, decoder, hasFfmpeg }

  const stopping = new AbortController()
  const { signal } = stopping
  setMaxListeners(Infinity, signal)

  const lanes = LANES.map((lane) => workLane(workshop, { ...lane, signal }))
  scheduleChores(services, { signal })

  return {
    async stop () {
      stopping.abort()
      await Promise.all(lanes)
      await decoder.close()
    }
  }
}
