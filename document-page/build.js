// Builds the document page to where the Android and iOS projects and the preview read it.

import { fileURLToPath } from 'node:url'

import { buildDocumentPage } from './bundle.js'

await buildDocumentPage(fileURLToPath(new URL('../assets/web/document-viewer/index.html', import.meta.url)))
