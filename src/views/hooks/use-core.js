// How a view reaches the core. The root provides both contexts, the second only while signed in.

import { createContext, useContext } from 'react'

export const CoreContext = createContext(null)
export const AccountContext = createContext(null)

export function useCore () {
  return useContext(CoreContext)
}

export function useDevice () {
  return useCore().device
}

export function useAccount () {
  return useContext(AccountContext)
}
