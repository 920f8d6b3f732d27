// Whether the phone has a connection.

import { useSelector } from 'react-redux'

export function useOnline () {
  return useSelector((state) => state.connection.online)
}
