// Builds the document page to the path given, or to where the Android and iOS projects read it.

import { join } from 'node:path'

import { buildDocumentPage } from './bundle.js'

await buildDocumentPage(process.argv[2] ?? join(import.meta.dirname, '../assets/web/document-viewer/index.html'))
