// The server as `npm start` runs it: a process of its own, with nothing handed in.

import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { text } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'

import { signIn } from './http-client.js'
import { startSmtpSink } from './smtp-sink.js'
import { createTestSettings } from './test-settings.js'

export const MAIN = fileURLToPath(import.meta.resolve('#server/main.js'))

/** A server process with a throw-away database, store and mail server. */
export async function startProductionServer ({ env: overrides, onLog } = {}) {
  const settings = await createTestSettings()
  const { url: smtpUrl, mailbox, stop: stopSmtp } = await startSmtpSink()
  const env = { ...settings.env, SMTP_URL: smtpUrl, ...overrides }
  const processes = []

  /** One more process on the same database and store. */
  async function startPeer (peerEnv) {
    const peer = await spawnServer({ env: { ...env, ...peerEnv }, onLog })
    processes.push(peer)

    return { ...peer, signUp: (person) => signIn({ url: peer.url, codeFor: mailbox.codeFor, ...person }) }
  }

  async function stop () {
    await Promise.all(processes.map((running) => running.kill('SIGTERM')))
    await stopSmtp()
    await settings.remove()
  }

  try {
    return { ...await startPeer(), env, mailbox, codeFor: mailbox.codeFor, startPeer, stop }
  } catch (error) {
    await stop()
    throw error
  }
}

/** Starts one process with only these settings, and waits until its log says that it is up. */
export async function spawnServer ({ env, onLog }) {
  const child = spawn(process.execPath, [MAIN], { env: { PATH: process.env.PATH, ...env } })
  const stderr = text(child.stderr)
  const exited = once(child, 'exit').then(([exitCode]) => exitCode)
  const readyMessage = env.ROLE === 'worker' ? 'working' : 'listening'

  const ready = new Promise((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.endsWith(`"msg":"${readyMessage}"}`)) resolve(JSON.parse(line))
      onLog?.(line)
    })
  })

  const started = await Promise.race([ready, exited.then(() => null)])
  if (!started) throw Object.assign(new Error(await stderr), { exitCode: await exited })

  return {
    url: started.url,
    pid: child.pid,
    exited,
    stderr,

    /** Gives the exit code, which is null when the signal ended the process. */
    kill (signal) {
      child.kill(signal)
      return exited
    }
  }
}
