// Stands in for src/device/camera.js.

export function createCameraStandIn ({ platform, appState }) {
  let status = 'undetermined'
  let promptAnswer = 'granted'

  return {
    open: (run) => run.nativeCalls({
      // Android says 'denied' before it has ever been asked.
      permission: () => platform === 'android' && status === 'undetermined' ? 'denied' : status,

      async requestPermission () {
        if (status !== 'granted') await appState.showSystemScreen()
        if (status === 'undetermined') status = promptAnswer

        return status
      }
    }),
    reinstall () { status = 'undetermined' },
    controls: {
      setPermission (newStatus) { status = newStatus },
      answerWith (answer) { promptAnswer = answer }
    }
  }
}
