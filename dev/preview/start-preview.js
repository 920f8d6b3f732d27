// Serves the browser preview in front of a running server, whose API it passes on under /api.

import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { build, createServer, mergeConfig, preview } from 'vite'

import { buildDocumentPage } from '../../document-page/bundle.js'
import viteConfig from './vite.config.js'

const DOCUMENT_PAGE = join(import.meta.dirname, '../../assets/web/document-viewer/index.html')

/** Reloads as the code changes. Gives `{ url, stop }`. */
export async function startPreview (options) {
  const server = await createServer(configFor(options))
  await server.listen()

  return { url: urlOf(server), stop: () => server.close() }
}

/** The same from one finished build, which no edit can reload under a test. */
export async function startBuiltPreview (options) {
  const outDir = await mkdtemp(join(tmpdir(), 'khizana-preview-'))
  const config = mergeConfig(configFor(options), { build: { outDir, emptyOutDir: true } })

  await build(config)
  const server = await preview(config)

  async function stop () {
    await server.close()
    await rm(outDir, { recursive: true })
  }

  return { url: urlOf(server), stop }
}

function configFor ({ serverUrl, mailbox, port = 0 }) {
  const api = { target: serverUrl, ws: true, rewrite: (path) => path.replace('/api', '') }
  const listening = { host: '127.0.0.1', port, cors: false, proxy: { '/api/': api } }

  function addDevRoutes ({ middlewares }) {
    let documentPage = null

    middlewares.use('/dev/mail', (_request, response) => response.end(JSON.stringify(mailbox.messages)))
    middlewares.use('/dev/document-page', (_request, response, fail) => {
      documentPage ??= buildDocumentPage(DOCUMENT_PAGE).then(() => readFile(DOCUMENT_PAGE))
      documentPage.then((html) => response.end(html), fail)
    })
  }

  return mergeConfig(viteConfig, {
    configFile: false,
    server: listening,
    preview: listening,
    plugins: [{ name: 'dev-routes', configureServer: addDevRoutes, configurePreviewServer: addDevRoutes }]
  })
}

function urlOf (server) {
  return `http://127.0.0.1:${server.httpServer.address().port}`
}
