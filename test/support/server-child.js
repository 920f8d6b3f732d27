// The process that server-process.js forks. It lives as long as its parent stays connected.

import { startTestServer } from './server.js'

const disconnected = new Promise((resolve) => process.once('disconnect', resolve))
const server = await startTestServer(JSON.parse(process.argv[2]))

process.on('message', async ({ id, method, values }) => {
  process.send({ id, result: await server[method](...values) })
})
if (process.connected) process.send({ id: 'ready', result: server.url })

await disconnected
await server.stop()
