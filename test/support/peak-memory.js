// The most memory that a process has held since it started. Only Linux keeps this figure.

import { readFile } from 'node:fs/promises'

const BYTES_PER_KIB = 1024
const BYTES_PER_MB = 1_000_000

export async function peakMemoryMb (pid) {
  const [, kib] = (await readFile(`/proc/${pid}/status`, 'utf8')).match(/VmHWM:\s+(\d+)/)

  return Math.round(kib * BYTES_PER_KIB / BYTES_PER_MB)
}
