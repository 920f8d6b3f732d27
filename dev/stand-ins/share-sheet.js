// Stands in for src/device/share-sheet.js.

import { allBytes } from './content.js'
import { nameOf } from './disk.js'

export function createShareSheetStandIn ({ disk, appState }) {
  const shared = []

  function share (item) {
    shared.push(item)

    return appState.showSystemScreen()
  }

  return {
    open: (run) => run.nativeCalls({
      file ({ path, mime }) {
        if (!path.startsWith(`${disk.cacheDir()}/`)) throw new Error('Only the cache folder is open to other apps')

        return share({ name: nameOf(path), mime, bytes: allBytes(disk.read(path)) })
      },

      text: (text) => share({ text })
    }),

    controls: { shared }
  }
}
