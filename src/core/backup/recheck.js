// Holds the ledger against the server, which may have lost files or had them deleted since.

import { MAX_HASHES_PER_CHECK } from '@khizana/common/limits.js'
import { DAY_MS } from '@khizana/common/time.js'
import { inBatches } from '#core/batches.js'
import { askAboutHashes } from './known-content.js'

const RECHECK_EVERY_MS = 7 * DAY_MS

function nextState ({ state, outcome }) {
  if (outcome === 'stored') return 'stored'
  // The owner's word stands, also where a restored server has forgotten the deletion.
  if (state === 'wanted' || state === 'deleted') return state

  return outcome ?? 'missing'
}

export function createRecheck ({ api, device, lifetime, settings, ledger, tally, galleryUploads, scanner }) {
  let checkingAll = null

  async function checkEntries (entries) {
    let changedCount = 0
    try {
      for (const batch of inBatches(entries, MAX_HASHES_PER_CHECK)) {
        const hashes = batch.map((entry) => entry.hash)
        const outcomeOf = await askAboutHashes({ api, hashes, signal: lifetime })
        const changed = batch
          .filter((entry) => ledger.find(entry.id) === entry)
          .map((entry) => ({ ...entry, state: nextState({ ...entry, outcome: outcomeOf(entry.hash) }) }))
          .filter((entry) => entry.state !== ledger.find(entry.id).state)

        changedCount += changed.length
        await ledger.record(changed)
      }
    } finally {
      if (changedCount > 0) scanner.request()
    }
  }

  async function checkEverything () {
    await ledger.load()
    await checkEntries(ledger.entries())
    await galleryUploads.retry(galleryUploads.failed())
    await settings.change({ checkedAt: device.clock.now() })
  }

  function all () {
    checkingAll ??= checkEverything().finally(() => { checkingAll = null })
    return checkingAll
  }

  /** Brings the count of deleted photos up to date, at the cost of those photos alone. */
  async function deletions () {
    const deletedNow = new Set()
    let cursor
    do {
      const page = await api.uploads.deletedHashes({ cursor })
      for (const { contentHash } of page.items) deletedNow.add(contentHash)
      cursor = page.nextCursor
    } while (cursor)

    await ledger.load()
    const disagrees = ({ hash, state }) => deletedNow.has(hash) !== (state === 'deleted')
    await checkEntries(ledger.entries().filter(disagrees))
  }

  async function wantDeletedAgain () {
    const deleted = ledger.entries().filter(({ id, state }) => state === 'deleted' && tally.has(id))
    await ledger.record(deleted.map((entry) => ({ ...entry, state: 'wanted' })))
  }

  return {
    all,
    deletions,
    wantDeletedAgain,
    isDue: () => Math.abs(device.clock.now() - settings.current().checkedAt) >= RECHECK_EVERY_MS,
    isBusy: () => checkingAll !== null
  }
}
