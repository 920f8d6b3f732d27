// The test server in a process of its own, for Jest, which cannot load the server's modules.

import { fork } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { EventEmitter, once } from 'node:events'

import { signIn } from './http-client.js'

// From the project's root, where tests run: Jest has no `import.meta`.
const CHILD = 'test/support/server-child.js'

export async function startServerProcess ({ worker, env } = {}) {
  const child = fork(CHILD, [JSON.stringify({ worker, env })], { execArgv: [] })
  const exited = once(child, 'exit')
  const answers = new EventEmitter()
  child.on('message', ({ id, result }) => answers.emit(id, { result }))

  async function answerTo (id) {
    const [answer] = await Promise.race([once(answers, id), exited.then(() => [])])
    if (!answer) throw new Error('The test server has exited')

    return answer.result
  }

  function ask (method, ...values) {
    const id = randomUUID()
    child.send({ id, method, values })

    return answerTo(id)
  }

  const url = await answerTo('ready')
  const codeFor = (email) => ask('codeFor', email)

  return {
    url,
    codeFor,
    advanceClock: (ms) => ask('advanceClock', ms),
    setQuota: ({ user }, bytes) => ask('setQuota', { user }, bytes),
    signUp: (person) => signIn({ url, codeFor, ...person }),

    async stop () {
      if (child.connected) child.disconnect()
      await exited
    }
  }
}
