// The Viewer: the file at this address, or why it cannot be opened.

import { viewerStrings } from '#strings/viewer.js'
import { ErrorState } from '#views/components/error-state.jsx'
import { UnlockPrompt } from '#views/components/locks/unlock-prompt.jsx'
import { QueryState } from '#views/components/query-state.jsx'
import { Page } from '#views/layouts/page.jsx'

import { OpenFile } from './open-file.jsx'
import { useDeletions } from './use-deletions.js'
import { useViewedFile } from './use-viewed-file.js'

export function ViewerPage () {
  const { file, refusal, query, show } = useViewedFile()
  // Kept here, because the server may refuse a deleted file before the Viewer has moved on from it.
  const deletions = useDeletions()

  if (file) return <OpenFile file={file} deletions={deletions} onShow={show} />

  return (
    <Page back scroll title={viewerStrings.title}>
      {refusal?.code === 'folder_locked' && <UnlockPrompt folderId={refusal.folderId} />}
      {refusal?.code === 'no_access' && <ErrorState error={refusal} />}
      {!refusal && <QueryState query={query} />}
    </Page>
  )
}
