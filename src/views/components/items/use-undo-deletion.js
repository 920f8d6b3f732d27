// Brings back what was just deleted. It reports in toasts, since its page may have closed by now.

import { TREE_KEYS } from '#core/files/queries.js'
import { runForEach } from '#core/files/run-for-each.js'
import { markStale } from '#core/queries/query-client.js'
import { errorText } from '#strings/errors.js'
import { restoreStrings } from '#strings/item-actions.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useToast } from '#views/hooks/use-toast.js'

export function useUndoDeletion (onUndone) {
  const { api, queryClient } = useAccount()
  const toast = useToast()

  return async function undoDeletion (items) {
    toast(restoreStrings.running)

    const { done, failed } = await runForEach({ items, run: api.files.restore })
    markStale(queryClient, TREE_KEYS)

    if (failed.length > 0) return toast(failureText(failed))

    toast(restoreStrings.done(done))
    onUndone?.()
  }
}

function failureText (failed) {
  const items = failed.map(({ item }) => item)

  return `${restoreStrings.failed(items)}: ${errorText(failed[0].error)}`
}
