// Stands in for src/device/biometrics.js. A prompt stays open until a test, or the preview's panel,
// answers it.

export function createBiometricsStandIn ({ platform, appState, changed }) {
  let enrolled = true
  let hasPasscode = true
  let prompt = null

  function showPrompt (newPrompt) {
    prompt = newPrompt
    changed.emit()
  }

  // Under the prompt, an app on iOS is 'inactive'.
  async function ask (question) {
    const { current, set } = appState.controls
    if (platform === 'ios' && current() === 'active') set('inactive')

    const recognised = await new Promise((resolve) => showPrompt({ ...question, resolve }))
    if (current() === 'inactive') set('active')

    return recognised
  }

  return {
    open (run) {
      run.onEnd(() => showPrompt(null))

      return run.nativeCalls({
        isEnrolled: () => enrolled,
        hasPasscode: () => hasPasscode,

        confirm ({ title, allowPasscode = false }) {
          if (!enrolled && !(allowPasscode && hasPasscode)) return false

          return ask({ title, allowPasscode })
        }
      })
    },

    controls: {
      prompt: () => prompt,
      setEnrolled (isEnrolled) { enrolled = isEnrolled },
      setPasscode (isSet) { hasPasscode = isSet },

      /** `proof` is 'face', 'passcode' or 'cancel'. */
      answer (proof) {
        const { allowPasscode, resolve } = prompt

        showPrompt(null)
        resolve((proof === 'face' && enrolled) || (proof === 'passcode' && allowPasscode))
      }
    }
  }
}
