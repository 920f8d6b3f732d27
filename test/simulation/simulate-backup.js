// Plays one seeded story of a backup that goes wrong in every way, against the real server, and
// checks how it ends. The same seed plays the same story.

import { createHash } from 'node:crypto'

import { MINUTE_MS } from '@khizana/common/time.js'
import { expect } from 'expect'

import { hashContent } from '#dev/stand-ins/content.js'
import { SOME_BYTES, startBackupPhone } from '#test/support/backup-phone.js'
import { bodyOf } from '#test/support/http-client.js'

import { createChance } from './chance.js'
import { installFaultyLink } from './faulty-link.js'
import { createMishaps } from './mishaps.js'

const MISHAPS = 20
const ODDS_AT_A_NETWORK_STEP = 0.1
const ODDS_AT_A_CHANGE = 0.04
const LONGEST_DELAY_STEPS = 40

/** Throws when the backup ends wrong. Otherwise gives the counts of what it went through. */
export async function simulateBackup ({ server, seed }) {
  const chance = createChance(seed)
  const phone = await startBackupPhone({ server, platform: chance.oneOf(['android', 'ios']) })

  try {
    const { link, contents, killCount } = await playMishaps({ phone, chance })
    await finishInPeace({ phone, link })
    const fileCount = await checkEnding({ phone, link, contents })

    return { fileCount, killCount, lossCount: link.lossCount }
  } finally {
    phone.account()?.queryClient.clear()
    phone.controls.kill()
  }
}

async function playMishaps ({ phone, chance }) {
  const contents = []
  let mishapsLeft = MISHAPS
  let killCount = 0
  let isAlive = false
  let endRound

  function onKill () {
    killCount += 1
    isAlive = false
    endRound()
  }

  // Every native call of the stand-in takes a few steps, so a delay reaches between any two.
  async function strikeSoon (odds) {
    if (!chance.happens(odds)) return

    for (let steps = chance.below(LONGEST_DELAY_STEPS); steps > 0; steps--) await null
    if (isAlive && mishapsLeft-- > 0) mishaps.strike()
  }

  const mishaps = createMishaps({ phone, chance, contents, onKill })
  await phone.backup().turnOn()
  const link = installFaultyLink({ phone, chance, onStep: () => strikeSoon(ODDS_AT_A_NETWORK_STEP) })
  for (let count = 3 + chance.below(8); count > 0; count--) mishaps.takePhoto()
  if (chance.happens(0.5)) mishaps.filmVideo()

  async function playRound () {
    if (!isAlive) {
      await phone.restart({ state: chance.oneOf(['active', 'background']) })
      phone.account().uploads.shared.subscribe(() => strikeSoon(ODDS_AT_A_CHANGE))
      isAlive = true
    }

    await new Promise((resolve, reject) => {
      endRound = resolve
      phone.backup().run().then(resolve, reject)
    })

    phone.controls.clock.advance(chance.below(MINUTE_MS / 2))
    if (chance.happens(0.5)) phone.controls.network.set('wifi')
    await strikeSoon(1)

    if (mishapsLeft > 0 || !isAlive) await playRound()
  }

  await playRound()

  return { link, contents, killCount }
}

async function finishInPeace ({ phone, link }) {
  link.isFaulty = false
  phone.controls.network.set('wifi')
  await phone.runToTheEnd()

  // Five mishaps in a row do fail a file. The screen then lists it, and the person presses Retry.
  for (const failure of phone.progress().failures) expect(failure).toMatchObject({ attempts: 5 })
  if (phone.progress().failedCount > 0) await phone.backup().retryFailed().then(phone.runToTheEnd)
}

async function checkEnding ({ phone, link, contents }) {
  const files = await phone.backedUpFiles()
  const storedHashes = await Promise.all(files.map(async (file) => {
    const { bytes } = await phone.cloud().get(`/files/${file.id}/content`)
    return createHash('sha256').update(bytes).digest('hex')
  }))
  const assetCount = phone.controls.gallery.ids().length
  const { usedBytes } = bodyOf(await phone.cloud().get('/me'))

  expect(storedHashes).toEqual(expect.arrayContaining(await phone.galleryHashes()))
  expect(new Set(storedHashes).size).toBe(files.length)
  expect(await Promise.all(contents.map(hashContent))).toEqual(expect.arrayContaining(storedHashes))
  expect(usedBytes).toBe(files.reduce((total, file) => total + file.sizeBytes, 0))
  expect(link.sentAgain).toEqual([])

  expect(phone.progress()).toMatchObject({ phase: 'done', doneCount: assetCount, totalCount: assetCount })
  expect(phone.sent(SOME_BYTES).filter((request) => request.network !== 'wifi')).toEqual([])
  expect(phone.controls.files.paths()).toEqual([])
  expect(phone.controls.crashReports.recorded).toEqual([])

  return files.length
}
