// Lets a request rouse the worker of its own process. Workers elsewhere find new jobs by polling.

import { EventEmitter } from 'node:events'

export function createJobs () {
  const emitter = new EventEmitter()

  return {
    // Call it after the commit that added the job, or the worker wakes to find nothing.
    wake ({ urgent = false } = {}) {
      emitter.emit('wake', { urgent })
    },

    onWake (listener) {
      emitter.on('wake', listener)
      return () => emitter.off('wake', listener)
    }
  }
}
