// Signs in and out, and holds the account that is open. The token lives in the keychain and the
// user in plain storage, so the app starts with no network.

import { tidyEmail } from '@khizana/common/email.js'
import { tidyCode } from '@khizana/common/sign-in-code.js'

import { createAccount } from '#core/account.js'
import { reportUnexpected } from '#core/report-unexpected.js'
import { createTurns } from '#core/turns.js'

import { reopening, signedIn, signedOut, userRefreshed } from './slice.js'

export function createSession ({ device, store, api }) {
  const storage = device.storage.open('session')
  const report = reportUnexpected(device)
  // One account is wholly gone before the next one opens.
  const inTurn = createTurns()
  let account = null

  async function restore () {
    const [user, token] = await Promise.all([storage.get('user'), device.secrets.readToken()])
    if (user && token) return open({ user, token })

    await eraseLeftovers()
    store.dispatch(signedOut())
  }

  async function signIn ({ requestId, code }) {
    const { user, token } = await api.session.signIn({
      requestId,
      code: tidyCode(code),
      deviceName: device.name
    })

    await inTurn(() => begin({ user, token }))
  }

  // The phone forgets the token even when the server cannot be told.
  async function signOut () {
    if (!account) return

    await Promise.all([account.api.session.signOut().catch(report), end(account)])
  }

  async function deleteAccount (proof) {
    const deleted = account

    await deleted.api.account.remove(proof)
    // The server may have ended the session before its answer came, so the reason is given last.
    await end(deleted)
    store.dispatch(signedOut('deletion'))
  }

  async function begin ({ user, token }) {
    await eraseLeftovers()
    await storage.set('user', user)
    await device.secrets.saveToken(token)
    await open({ user, token, justSignedIn: true })
  }

  async function open ({ user, token, justSignedIn = false }) {
    const opened = createAccount({
      device,
      store,
      user,
      token,
      justSignedIn,
      saveUser: (fresh) => inTurn(() => saveUser(opened, fresh)),
      onSignedOut: () => end(opened, 'server').catch(report)
    })

    // The app lock is decided in `start`, which is why no screen may be drawn before it.
    await opened.start()
    account = opened
    store.dispatch(signedIn(user))
  }

  async function saveUser (owner, user) {
    if (owner !== account) return
    if (user.uid !== account.uid) return reopenAs(user)

    store.dispatch(userRefreshed(user))
    await storage.set('user', user)
  }

  // Starting over after a deletion gives this device's token a new user.
  async function reopenAs (user) {
    const { token } = account

    store.dispatch(reopening())
    await closeAndWipe()
    await begin({ user, token })
  }

  function end (ending, endedBy) {
    return inTurn(async () => {
      if (ending !== account) return

      store.dispatch(signedOut(endedBy))
      await closeAndWipe()
    })
  }

  // The token goes first and the user last, so a wipe that was cut short is finished at the next start.
  async function closeAndWipe () {
    const closing = account
    account = null

    await device.secrets.clear()
    await closing.stop()
    await closing.wipe()
    await storage.clear()
  }

  // A wipe that was cut short leaves data behind, and on iOS a token outlives an uninstall.
  async function eraseLeftovers () {
    const user = await storage.get('user')

    await device.secrets.clear()
    if (user) await createAccount({ device, store, user }).wipe()
    await storage.clear()
  }

  return {
    account: () => account,
    requestCode: (email) => api.session.requestCode(tidyEmail(email)),
    restore: () => inTurn(restore),
    stop: () => inTurn(() => account?.stop()),
    signIn,
    reopenAs,
    signOut,
    deleteAccount
  }
}
