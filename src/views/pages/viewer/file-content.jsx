// Shows a file as what it is: a photo or a video among its neighbours, a document, or its details.

import { fileKind, isTooLargeToShow } from '#core/content/file-kind.js'
import { viewerStrings } from '#strings/viewer.js'

import { DocumentView } from './document-view.jsx'
import { MediaView } from './media-view.jsx'
import { NotShown } from './not-shown.jsx'

export function FileContent ({ file, neighbours, onShow, onDownload }) {
  const kind = fileKind(file)
  const shared = { file, onDownload }

  if (kind === 'photo' || kind === 'video') {
    return <MediaView {...shared} neighbours={neighbours} onShow={onShow} />
  }
  if (file.sizeBytes === 0) return <NotShown {...shared} reason={viewerStrings.emptyFile} />
  if (kind === 'other') return <NotShown {...shared} reason={viewerStrings.noPreview} />
  if (isTooLargeToShow(file)) return <NotShown {...shared} reason={viewerStrings.tooLarge} />

  return <DocumentView key={file.id} {...shared} />
}
