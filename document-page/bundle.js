// Packs the document page into one HTML file. A phone opens it over file://, where modules, workers
// and requests for other files all fail, so the script is classic and everything is inside it.

import { createHash } from 'node:crypto'
import { mkdir, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'
import { build } from 'vite'

export async function buildDocumentPage (path) {
  const [{ output }] = await build({
    root: import.meta.dirname,
    configFile: false,
    logLevel: 'error',
    build: {
      write: false,
      lib: { entry: 'main.js', formats: ['iife'], name: 'documentPage', cssFileName: 'page' }
    }
  })
  const script = output.find((file) => file.type === 'chunk').code
  const style = output.find((file) => file.fileName === 'page.css').source

  await mkdir(dirname(path), { recursive: true })
  await writeFile(path, pageHtml({ script, style }))
}

// The page runs its own script and no other, and can reach no address.
function securityPolicy (script) {
  const scriptHash = createHash('sha256').update(script).digest('base64')

  return [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'`,
    "style-src 'unsafe-inline'",
    'font-src data:',
    'img-src data: blob:'
  ].join('; ')
}

function pageHtml ({ script, style }) {
  return `<!doctype html>
<html lang="ar">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${securityPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<style>${style}</style>
</head>
<body>
<div id="pdf" hidden><div class="pdfViewer"></div></div>
<div id="text" hidden></div>
<script>${script}</script>
</body>
</html>
`
}
