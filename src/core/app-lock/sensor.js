// Whether the app lock applies on this phone. Once a phone has shown biometrics it always does,
// because iOS reports none after five failed tries, and that must not open the app.

const KEY = 'hasBiometrics'

export function createSensor ({ biometrics, storage }) {
  /** `unsure` is a phone that reports no biometrics but may only be locked out of them. */
  async function check () {
    const [enrolled, remembered] = await Promise.all([biometrics.isEnrolled(), storage.get(KEY)])
    if (enrolled && !remembered) await storage.set(KEY, true)

    const unsure = !enrolled && remembered === null && await biometrics.hasPasscode()

    return { enrolled, unsure, canLock: enrolled || remembered === true || unsure }
  }

  // The passcode ends a lockout, so what the phone reports after it is true.
  async function settleAfterPasscode () {
    await storage.set(KEY, await biometrics.isEnrolled())
  }

  return { check, settleAfterPasscode }
}
