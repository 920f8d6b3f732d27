// Brings back what was just deleted. It reports in toasts, since its page may have closed by now.

import { TREE_KEYS } from '#core/files/queries.js'
import { runForEach } from '#core/files/run-for-each.js'
import { errorText } from '#strings/errors.js'
import { restoreStrings } from '#strings/item-actions.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useToast } from '#views/hooks/use-toast.js'

export function useUndoDeletion () {
  const { api, queryClient } = useAccount()
  const toast = useToast()

  return async function undoDeletion (items) {
    toast(restoreStrings.running)

    const { done, failed } = await runForEach({ items, run: (item) => api.files.restore(item.id) })
    for (const queryKey of TREE_KEYS) queryClient.invalidateQueries({ queryKey })

    if (failed.length === 0) toast(restoreStrings.done(done))
    else toast(`${restoreStrings.failed(failed.map(({ item }) => item))}: ${errorText(failed[0].error)}`)
  }
}
