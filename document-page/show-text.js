// Shows a text file as text, whatever markup it holds.

import { decodeLines } from './decode-text.js'

const LINES_PER_BLOCK = 200

export function showText (bytes) {
  const lines = decodeLines(bytes)

  // The browser lays out only the blocks in view, so a long file opens at once.
  const container = document.getElementById('text')
  for (let first = 0; first < lines.length; first += LINES_PER_BLOCK) {
    const block = document.createElement('pre')
    block.textContent = lines.slice(first, first + LINES_PER_BLOCK).join('\n') + '\n'
    container.append(block)
  }
  container.hidden = false
}
