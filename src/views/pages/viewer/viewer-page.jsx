// Shows one file.

export function ViewerPage () {
  return null
}
