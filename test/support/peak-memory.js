// The most memory that processes have held. Only Linux keeps this figure.

import { readFileSync } from 'node:fs'

const BYTES_PER_KIB = 1024
const BYTES_PER_MB = 1_000_000
const LOOK_EVERY_MS = 10
const PROCESS_HAS_ENDED = ['ENOENT', 'ESRCH']

/** Of one process, since it started. */
export function peakMemoryMb (pid) {
  // A process that is ending has no such line.
  const [, kib = 0] = readFileSync(`/proc/${pid}/status`, 'utf8').match(/VmHWM:\s+(\d+)/) ?? []

  return Math.round(kib * BYTES_PER_KIB / BYTES_PER_MB)
}

/** Of a process together with its children. Those that live at the same time count each at its peak. */
export async function peakMemoryDuring (pid, task) {
  let peakMb = 0
  const look = () => { peakMb = Math.max(peakMb, peakWithChildren(pid)) }

  const timer = setInterval(look, LOOK_EVERY_MS)
  await task().finally(() => clearInterval(timer))
  look()

  return peakMb
}

function peakWithChildren (pid) {
  try {
    const children = readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').match(/\d+/g) ?? []

    return children.reduce((total, child) => total + peakWithChildren(child), peakMemoryMb(pid))
  } catch (error) {
    if (PROCESS_HAS_ENDED.includes(error.code)) return 0
    throw error
  }
}
