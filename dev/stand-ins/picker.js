// Stands in for src/device/picker.js.

import { allBytes, toContent } from './content.js'
import { nameOf } from './disk.js'

export function createPickerStandIn ({ platform, disk, appState }) {
  const saved = []
  let nextPick = []
  let copyCount = 0

  function keepCopy ({ name = null, content, intoDir }) {
    if (content.sizeBytes > disk.freeBytes()) return { name, path: null }

    copyCount += 1
    const path = `${intoDir}/picked-${copyCount}`
    disk.write(path, content)

    return { name, path }
  }

  return {
    open: (run) => run.nativeCalls({
      async pickDocuments ({ intoDir }) {
        const picked = nextPick
        nextPick = []
        await appState.showSystemScreen()

        return picked.map((file) => keepCopy({ ...file, content: toContent(file.content), intoDir }))
      },

      async saveFile ({ path, name, mime }) {
        const bytes = allBytes(disk.read(path))
        await appState.showSystemScreen()

        saved.push({ name: platform === 'ios' ? nameOf(path) : name, mime, bytes })

        return true
      }
    }),

    controls: {
      saved,
      willPick (files) { nextPick = files }
    }
  }
}
