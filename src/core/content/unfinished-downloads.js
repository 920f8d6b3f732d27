// What has arrived so far of large files. It outlasts a cut connection and a killed app, and the
// next try goes on from its end.

import { createTurns } from '#core/turns.js'

import { receiveInRanges } from './receive-in-ranges.js'

export function createUnfinishedDownloads ({ device, dir }) {
  const { fileSystem } = device
  const turnsByName = new Map()

  const pathOf = (name) => `${dir}/${name}`

  // A download that was just stopped may still be adding its last range.
  function inTurn (name, task) {
    if (!turnsByName.has(name)) turnsByName.set(name, createTurns())

    return turnsByName.get(name)(task)
  }

  /** Fetches what is missing, and leaves the whole file at `path`. */
  function finish ({ name, path, ...download }) {
    return inTurn(name, async () => {
      await fileSystem.makeDir(dir)
      await receiveInRanges(device, { ...download, joinedPath: pathOf(name), rangePath: path })
      await fileSystem.move({ from: pathOf(name), to: path })
    })
  }

  async function receivedBytes (name) {
    const facts = await fileSystem.stat(pathOf(name))

    return facts?.sizeBytes ?? 0
  }

  async function names () {
    return (await fileSystem.list(dir)).map((entry) => entry.name)
  }

  async function removeWhere (isUnwanted) {
    const known = new Set([...turnsByName.keys(), ...await names()])

    for (const name of [...known].filter(isUnwanted)) {
      await inTurn(name, () => fileSystem.remove(pathOf(name)))
    }
  }

  return { finish, receivedBytes, names, removeWhere, wipe: () => removeWhere(() => true) }
}
