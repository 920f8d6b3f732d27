// Stands in for src/device/background.js.

export function createBackgroundStandIn ({ changed }) {
  let wakeTask = null
  let isWoken = false

  async function wake () {
    isWoken = true
    changed.emit()

    try {
      await wakeTask()
    } finally {
      isWoken = false
    }
  }

  return {
    open () {
      isWoken = false

      return { onWake (task) { wakeTask = task } }
    },
    isWoken: () => isWoken,
    controls: { wake }
  }
}
