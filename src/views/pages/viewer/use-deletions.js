// The files that were deleted since the Viewer opened, which its pager must skip.

import { useState } from 'react'

import { fileQuery } from '#core/files/queries.js'
import { useAccount } from '#views/hooks/use-core.js'

export function useDeletions () {
  const { api, queryClient } = useAccount()
  const [ids, setIds] = useState([])

  function noteRestored (file) {
    // The server's last word on it may be a refusal, from while it was deleted.
    queryClient.setQueryData(fileQuery({ api, fileId: file.id }).queryKey, file)
    setIds((before) => before.filter((id) => id !== file.id))
  }

  return { ids, noteDeleted: (file) => setIds((before) => [...before, file.id]), noteRestored }
}
