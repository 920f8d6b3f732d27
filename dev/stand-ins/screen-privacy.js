// Stands in for src/device/screen-privacy.js.

export function createScreenPrivacyStandIn () {
  let hidden = false

  return {
    open (run) {
      hidden = false

      return {
        setHidden (isHidden) {
          if (run.isAlive()) hidden = isHidden
        }
      }
    },
    controls: { isHidden: () => hidden }
  }
}
