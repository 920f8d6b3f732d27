// Whether this page is the one being shown. The pages behind it stay mounted to keep their place.

import { createContext, useContext } from 'react'

export const InFront = createContext(true)

export function useInFront () {
  return useContext(InFront)
}
