// A file in its page, with the bar and the sheets that act on it.

import { useState } from 'react'

import { isolate } from '#strings/format.js'
import { itemStrings } from '#strings/items.js'
import { viewerStrings } from '#strings/viewer.js'
import { ExportSheet } from '#views/components/content/export-sheet.jsx'
import { OfflineBadge } from '#views/components/content/offline-badge.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { DeleteItems } from '#views/components/items/delete-items.jsx'
import { ItemActions } from '#views/components/items/item-actions.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useGoBack } from '#views/hooks/use-go-back.js'
import { Page } from '#views/layouts/page.jsx'

import { FileContent } from './file-content.jsx'
import { FileFacts } from './file-facts.jsx'
import { useNeighbours } from './use-neighbours.js'
import { ViewerBar } from './viewer-bar.jsx'

export function OpenFile ({ file, deletions, onShow }) {
  const goBack = useGoBack()
  const neighbours = useNeighbours({ file, deletedIds: deletions.ids })
  const [chosen, choose] = useState(null)
  const close = () => choose(null)

  // Someone who is weeding photos stays in the Viewer for as long as there is another.
  function moveOn () {
    const { files, index } = neighbours
    const next = files[index + 1] ?? files[index - 1]
    if (!next) return goBack()

    deletions.noteDeleted(file)
    onShow(next)
  }

  function comeBack () {
    deletions.noteRestored(file)
    onShow(file)
  }

  const actions = (
    <>
      <OfflineBadge item={file} />
      <IconButton
        icon='dots-vertical'
        label={itemStrings.actionsOf(file.name)}
        onPress={() => choose('menu')}
      />
    </>
  )
  const bar = <ViewerBar file={file} neighbours={neighbours} onShow={onShow} onChoose={choose} />

  return (
    <Page back title={isolate(file.name)} actions={actions} footer={bar}>
      <FileContent file={file} neighbours={neighbours} onShow={onShow} onDownload={() => choose('export')} />
      {chosen === 'menu' && (
        <ItemActions key={file.id} item={file} onDeleted={moveOn} onUndone={comeBack} onClose={close} />
      )}
      {chosen === 'delete' && (
        <DeleteItems items={[file]} onDone={moveOn} onUndone={comeBack} onClose={close} />
      )}
      {chosen === 'export' && <ExportSheet file={file} onClose={close} />}
      {chosen === 'details' && (
        <Sheet title={viewerStrings.details} onClose={close}>
          <FileFacts file={file} />
        </Sheet>
      )}
    </Page>
  )
}
