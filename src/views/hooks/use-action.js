// Runs something that a person asked for, so that a failure is always shown and the lists that
// it changed are fetched again.

import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useId } from 'react'
import { useDispatch } from 'react-redux'

import { isPassingFailure } from '#core/api/api-error.js'
import { markStale } from '#core/queries/query-client.js'
import { dismissToast, showToast } from '#core/toasts/slice.js'
import { errorText } from '#strings/errors.js'

/**
 * `stale` lists the query keys that it changes. `done` is the toast for a success, or a function
 * of the result and the input that gives it. With `inlineError`, the caller shows `error` itself.
 */
export function useAction ({ run, stale = [], done, onDone, inlineError }) {
  const queryClient = useQueryClient()
  const dispatch = useDispatch()
  const failureToastId = useId()

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input) => run(input),
    onMutate () {
      dispatch(dismissToast(failureToastId))
    },
    onSuccess (result, input) {
      markStale(queryClient, stale)

      const text = typeof done === 'function' ? done(result, input) : done
      if (text) dispatch(showToast({ text }))

      onDone?.(result, input)
    },
    onError (failure) {
      // The server may have done it, with only its answer lost.
      if (isPassingFailure(failure)) markStale(queryClient, stale)
      if (!inlineError) dispatch(showToast({ id: failureToastId, text: errorText(failure) }))
    }
  })

  return { start: mutate, busy: isPending, error, reset }
}
