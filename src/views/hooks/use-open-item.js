// Opens a folder in Files, or a file in the Viewer. `query` holds the options of the paged query
// that lists the file, and the Viewer swipes through it.

import { useCallback } from 'react'
import { useNavigate } from 'react-router-native'

export function useOpenItem ({ query } = {}) {
  const navigate = useNavigate()

  return useCallback((item) => {
    if (item.type === 'folder') navigate(`/folders/${item.id}`)
    else navigate(`/view/${item.id}`, { state: { file: item, query } })
  }, [navigate, query])
}
