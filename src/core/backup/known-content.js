// Asks the server which contents need no upload: those it has, and those their owner deleted.

import { MINUTE_MS } from '@khizana/common/time.js'

const ANSWER_LASTS_MS = 10 * MINUTE_MS

/** Gives a function from a hash to 'stored', 'deleted' or null. */
export async function askAboutHashes ({ api, hashes, signal }) {
  if (hashes.length === 0) return () => null

  const answer = await api.uploads.knownHashes({ hashes: [...new Set(hashes)], signal })
  const outcomes = new Map([
    ...answer.deleted.map((hash) => [hash, 'deleted']),
    ...answer.stored.map((hash) => [hash, 'stored'])
  ])

  return (hash) => outcomes.get(hash) ?? null
}

export function createKnownContent ({ api, device, ledger }) {
  const foundMissingAt = new Map()
  const attemptedHashes = new Set()

  async function outcomesOf ({ drafts, signal }) {
    const hashes = drafts.map((draft) => draft.contentHash).filter(Boolean)
    const outcomeOf = await askAboutHashes({ api, hashes, signal })

    return drafts.map(({ asset, contentHash }) => {
      const outcome = outcomeOf(contentHash)
      const isWantedAgain = outcome === 'deleted' && ledger.find(asset.id)?.state === 'wanted'

      return isWantedAgain ? null : outcome
    })
  }

  /** Gives the drafts back, with an `outcome` on those that need no upload. */
  async function check ({ drafts, signal }) {
    const outcomes = await outcomesOf({ drafts, signal })

    return drafts.map((draft, index) => {
      if (outcomes[index]) return { ...draft, outcome: outcomes[index] }

      foundMissingAt.set(draft.contentHash, device.clock.now())
      return draft
    })
  }

  // A batch's answer serves only the first attempt at a content. Any later one asks again, since
  // the first may have arrived, from this asset or from an equal one.
  async function outcomeWithoutSending ({ upload, signal }) {
    const { contentHash } = upload
    const isRecent = device.clock.now() - foundMissingAt.get(contentHash) < ANSWER_LASTS_MS
    const isFirstAttempt = !attemptedHashes.has(contentHash)
    foundMissingAt.delete(contentHash)
    attemptedHashes.add(contentHash)
    if (isRecent && isFirstAttempt) return null

    const [outcome] = await outcomesOf({ drafts: [upload], signal })
    return outcome
  }

  return { check, outcomeWithoutSending }
}
