// Remembers from one launch to the next how Files is shown.

import { reportUnexpected } from '#core/report-unexpected.js'

import { filesViewChanged } from './slice.js'

export function createFilesView ({ device, openStorage, store }) {
  const storage = openStorage('files-view')

  async function start () {
    store.dispatch(filesViewChanged(await storage.get('view')))
  }

  function change (changes) {
    store.dispatch(filesViewChanged(changes))
    storage.set('view', store.getState().filesView).catch(reportUnexpected(device))
  }

  return { start, change }
}
