// Stands in for src/device/secrets.js.

export function createSecretsStandIn ({ platform }) {
  let token = null

  return {
    open: (run) => run.nativeCalls({
      readToken: () => token,
      saveToken (newToken) { token = newToken },
      clear () { token = null }
    }),

    // The iOS keychain outlives the app.
    reinstall () {
      if (platform === 'android') token = null
    },

    controls: { token: () => token }
  }
}
