// Shows a text file as text, whatever markup it holds.

import { decodeText } from './decode-text.js'

// The browser lays out only the blocks in view, so a long file opens at once. A block ends with a line
// where it can, and otherwise with a word.
const BLOCK = /.{0,8000}\n|.{1,8000}(?:$|\s)|.{1,8000}/gsu

export function showText (bytes) {
  const container = document.getElementById('text')

  for (const [text] of decodeText(bytes).matchAll(BLOCK)) {
    const block = document.createElement('pre')
    block.textContent = text
    container.append(block)
  }
  container.hidden = false
}
