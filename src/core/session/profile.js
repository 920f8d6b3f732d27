// Keeps `state.session.user` equal to the ['me'] query, so that marking that query stale
// refreshes the name, the storage bar and the lock setting everywhere.

import { QueryObserver } from '@tanstack/react-query'

import { reportUnexpected } from '#core/report-unexpected.js'

export function createProfile ({ api, device, queryClient, saveUser, userAtOpening }) {
  let stopObserving = null

  function start () {
    const observer = new QueryObserver(queryClient, {
      queryKey: ['me'],
      queryFn: () => api.session.me(),
      initialData: userAtOpening,
      // The socket marks it stale on connecting, so a background run makes no request for it.
      staleTime: Infinity,
      notifyOnChangeProps: ['data'],
      meta: { persist: false }
    })

    stopObserving = observer.subscribe(({ data }) => saveUser(data).catch(reportUnexpected(device)))
  }

  async function replace (user) {
    await queryClient.cancelQueries({ queryKey: ['me'] })
    queryClient.setQueryData(['me'], user)
    await saveUser(user)
  }

  async function update (changes) {
    await replace(await api.session.updateMe(changes))
  }

  return { start, stop: () => stopObserving?.(), replace, update }
}
