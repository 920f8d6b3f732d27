// Live events. Any process can announce a change, and PostgreSQL carries it to whichever processes
// hold the sockets of the people who may hear of it.

import { resolveAudiences } from './audience.js'
import { createListener, publish } from './channel.js'
import { createOutbox } from './outbox.js'
import { createSockets, SIGNED_OUT } from './sockets.js'

/** Announce a change after its commit. Announcing neither waits nor throws. */
export function createEvents ({ settings, db, clock, log }) {
  const sockets = createSockets({ db, log })

  const outbox = createOutbox({
    log,
    send: async (changes) => publish(db, await resolveAudiences({ db, clock }, changes))
  })

  const listener = createListener({
    databaseUrl: settings.databaseUrl,
    log,
    onDelivery: sockets.deliver,
    onReconnect: sockets.catchUp
  })

  return {
    sockets,

    /** `folderId` is null for the top. */
    folderChanged ({ ownerUid, folderId }) {
      if (folderId === null) outbox.add({ to: [ownerUid], event: { kind: 'folderChanged', folderId } })
      else outbox.add({ folderId })
    },

    /** For those with a share on the item itself, who list it without seeing its folder. */
    itemChanged (itemId) {
      outbox.add({ itemId })
    },

    sharesChanged (uids) {
      outbox.add({ to: uids, event: { kind: 'sharesChanged' } })
    },

    linksChanged (ownerUid) {
      outbox.add({ to: [ownerUid], event: { kind: 'linksChanged' } })
    },

    devicesSignedOut (deviceIds) {
      outbox.add({ to: deviceIds, event: SIGNED_OUT })
    },

    toUser (uid, event) {
      outbox.add({ to: [uid], event })
    },

    async start () {
      await listener.start()
      sockets.start()
    },

    async stop () {
      await outbox.stop()
      sockets.stop()
      await listener.stop()
    }
  }
}
