// Shows one file as what it is: a photo or a video among its neighbours, a document, or its details.

import { useState } from 'react'

import { fileKind, isTooLargeToShow } from '#core/content/file-kind.js'
import { isolate } from '#strings/format.js'
import { itemStrings } from '#strings/items.js'
import { viewerStrings } from '#strings/viewer.js'
import { ExportSheet } from '#views/components/content/export-sheet.jsx'
import { OfflineBadge } from '#views/components/content/offline-badge.jsx'
import { ErrorState } from '#views/components/error-state.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { ItemActions } from '#views/components/items/item-actions.jsx'
import { UnlockPrompt } from '#views/components/locks/unlock-prompt.jsx'
import { QueryState } from '#views/components/query-state.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useGoBack } from '#views/hooks/use-go-back.js'
import { Page } from '#views/layouts/page.jsx'

import { DocumentView } from './document-view.jsx'
import { FileFacts } from './file-facts.jsx'
import { MediaView } from './media-view.jsx'
import { NotShown } from './not-shown.jsx'
import { useNeighbours } from './use-neighbours.js'
import { useViewedFile } from './use-viewed-file.js'
import { ViewerBar } from './viewer-bar.jsx'

export function ViewerPage () {
  const { file, refusal, query, show } = useViewedFile()
  const [deletedIds, setDeletedIds] = useState([])
  const noteDeleted = ({ id }) => setDeletedIds((ids) => [...ids, id])

  if (file) return <OpenFile file={file} deletedIds={deletedIds} onShow={show} onDeleted={noteDeleted} />

  return (
    <Page back scroll title={viewerStrings.title}>
      {refusal?.code === 'folder_locked' && <UnlockPrompt folderId={refusal.folderId} />}
      {refusal?.code === 'no_access' && <ErrorState error={refusal} />}
      {!refusal && <QueryState query={query} />}
    </Page>
  )
}

function OpenFile ({ file, deletedIds, onShow, onDeleted }) {
  const goBack = useGoBack()
  const neighbours = useNeighbours({ file, deletedIds })
  const [sheet, setSheet] = useState(null)
  const closeSheet = () => setSheet(null)

  // Someone who is weeding photos stays in the Viewer for as long as there is another.
  function moveOn () {
    const { files, index } = neighbours
    const next = files[index + 1] ?? files[index - 1]
    if (!next) return goBack()

    onDeleted(file)
    onShow(next)
  }

  const actions = (
    <>
      <OfflineBadge item={file} />
      <IconButton icon='dots-vertical' label={itemStrings.actionsOf(file.name)} onPress={() => setSheet('actions')} />
    </>
  )
  const bar = <ViewerBar neighbours={neighbours} onShow={onShow} onOpenSheet={setSheet} />

  return (
    <Page back title={isolate(file.name)} actions={actions} footer={bar}>
      <Content
        key={deletedIds.length}
        file={file}
        neighbours={neighbours}
        onShow={onShow}
        onDownload={() => setSheet('export')}
      />
      {sheet === 'actions' && <ItemActions key={file.id} item={file} onClose={closeSheet} onDeleted={moveOn} />}
      {sheet === 'export' && <ExportSheet file={file} onClose={closeSheet} />}
      {sheet === 'details' && (
        <Sheet title={viewerStrings.details} onClose={closeSheet}>
          <FileFacts file={file} />
        </Sheet>
      )}
    </Page>
  )
}

function Content ({ file, neighbours, onShow, onDownload }) {
  const kind = fileKind(file)
  const notShown = (reason) => <NotShown file={file} reason={reason} onDownload={onDownload} />

  if (kind === 'photo' || kind === 'video') {
    return <MediaView file={file} neighbours={neighbours} onShow={onShow} onDownload={onDownload} />
  }
  if (file.sizeBytes === 0) return notShown(viewerStrings.emptyFile)
  if (kind === 'other') return notShown(viewerStrings.noPreview)
  if (isTooLargeToShow(file)) return notShown(viewerStrings.tooLarge)

  return <DocumentView key={file.id} file={file} whenUnreadable={notShown(viewerStrings.unreadable)} />
}
