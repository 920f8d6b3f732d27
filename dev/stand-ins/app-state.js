// Stands in for src/device/app-state.js.

import { createChannel } from './channel.js'

export function createAppStateStandIn ({ platform, changed }) {
  const changes = createChannel()
  let state = 'active'

  function set (newState) {
    if (newState === state) return

    // iOS passes through 'inactive' on its way out.
    if (platform === 'ios' && state === 'active' && newState === 'background') set('inactive')

    state = newState
    changes.emit(state)
    changed.emit()
  }

  return {
    open (run) {
      state = run.launch.state ?? 'active'

      return { current: () => state, subscribe: (listener) => run.listen(changes, listener) }
    },

    // On Android the system's pickers, sheets and permission prompts put the app in the background.
    async showSystemScreen () {
      if (platform === 'ios' || state !== 'active') return

      set('background')
      await Promise.resolve()
      set('active')
    },

    controls: { set, current: () => state }
  }
}
