// Runs something that a person asked for, so that a failure is always shown and the lists that
// it changed are fetched again.

import { useMutation, useQueryClient } from '@tanstack/react-query'

import { isPassingFailure } from '#core/api/api-error.js'
import { errorText } from '#strings/errors.js'

import { useToast } from './use-toast.js'

/**
 * `stale` lists the query keys that it changes. `done` is the toast for a success, or a function
 * of the result and the input that gives it. With `inlineError`, the caller shows `error` itself.
 */
export function useAction ({ run, stale = [], done, onDone, inlineError }) {
  const queryClient = useQueryClient()
  const toast = useToast()

  function markStale () {
    for (const queryKey of stale) queryClient.invalidateQueries({ queryKey })
  }

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input) => run(input),
    onSuccess (result, input) {
      markStale()

      const text = typeof done === 'function' ? done(result, input) : done
      if (text) toast(text)

      onDone?.(result, input)
    },
    onError (failure) {
      // The server may have done it, with only its answer lost.
      if (isPassingFailure(failure)) markStale()
      if (!inlineError) toast(errorText(failure))
    }
  })

  return { start: mutate, busy: isPending, error, reset }
}
