// Does one thing to many items in turn. One that fails does not stop the rest.

/**
 * `unlock(folderId)` is asked when a folder's lock is in the way, and says whether it was opened.
 * Gives the items that are `done` with their `results`, and each `failed` one as `{ item, error }`.
 */
export async function runForEach ({ items, run, unlock, onProgress, signal }) {
  const done = []
  const results = []
  const failed = []
  const leftLocked = new Set()

  async function runPastLocks (item) {
    try {
      return await run(item)
    } catch (error) {
      if (error.code !== 'folder_locked' || !unlock || leftLocked.has(error.folderId)) throw error
      if (await unlock(error.folderId)) return runPastLocks(item)

      leftLocked.add(error.folderId)
      throw error
    }
  }

  for (const item of items) {
    if (signal?.aborted) break

    try {
      results.push(await runPastLocks(item))
      done.push(item)
    } catch (error) {
      failed.push({ item, error })
    }
    onProgress?.(done.length + failed.length)
  }

  return { done, results, failed }
}
