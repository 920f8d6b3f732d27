// The signed-in user, as last heard from the server. It is there with no network too.

import { useSelector } from 'react-redux'

import { useAccount } from './use-core.js'

export function useMe () {
  const { userAtOpening } = useAccount()

  // A screen may draw once more between a sign-out and its removal.
  return useSelector((state) => state.session.user) ?? userAtOpening
}
