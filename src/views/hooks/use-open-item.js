// Opens a folder in Files, or a file in the Viewer. `query` holds the options of the paged query
// that lists the file, and the Viewer swipes through it.

import { useCallback } from 'react'
import { useNavigate } from 'react-router-native'

export function useOpenItem ({ query } = {}) {
  const navigate = useNavigate()

  return useCallback((item) => {
    if (item.type === 'folder') return navigate(`/folders/${item.id}`)

    // A notification knows only the file's id, and the Viewer then fetches the rest.
    navigate(`/view/${item.id}`, { state: item.name ? { file: item, query } : null })
  }, [navigate, query])
}
