// The most memory that processes have held. Only Linux keeps this figure.

import { readFileSync } from 'node:fs'

const MB_PER_KIB = 1024 / 1_000_000
const LOOK_EVERY_MS = 10
const PROCESS_HAS_ENDED = ['ENOENT', 'ESRCH']

/** Of one process, since it started. */
export function peakMemoryMb (pid) {
  return Math.round(memoryOf(pid).peakMb)
}

/** Of a process together with its children. Those that live at the same time count each at its peak. */
export async function peakMemoryDuring (pid, task) {
  let peakMb = 0
  const look = () => { peakMb = Math.max(peakMb, totalMb(withChildren(pid))) }

  const timer = setInterval(look, LOOK_EVERY_MS)
  await task().finally(() => clearInterval(timer))
  look()

  return Math.round(peakMb)
}

export function memoryOf (pid) {
  const status = readFileSync(`/proc/${pid}/status`, 'utf8')

  // A process that is ending has none of these lines.
  const megabytes = (name) => (status.match(`${name}:\\s+(\\d+)`)?.[1] ?? 0) * MB_PER_KIB

  return { residentMb: megabytes('VmRSS'), peakMb: megabytes('VmHWM'), programMb: megabytes('RssFile') }
}

function withChildren (pid) {
  const children = readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').match(/\d+/g) ?? []

  return [memoryOf(pid), ...children.flatMap(memoryIfRunning)]
}

function memoryIfRunning (pid) {
  try {
    return [memoryOf(pid)]
  } catch (error) {
    if (PROCESS_HAS_ENDED.includes(error.code)) return []
    throw error
  }
}

// The code of Node and sharp is in memory once, though it shows in the size of every process.
function totalMb (processes) {
  const ownMb = processes.reduce((total, { peakMb, programMb }) => total + peakMb - programMb, 0)

  return ownMb + Math.max(...processes.map(({ programMb }) => programMb))
}
