// Every call that the app makes to its server.

import { accountCalls } from './account.js'
import { createClient } from './client.js'
import { contentCalls } from './content.js'
import { fileCalls } from './files.js'
import { linkCalls } from './links.js'
import { lockCalls } from './locks.js'
import { notificationCalls } from './notifications.js'
import { sessionCalls } from './session.js'
import { sharingCalls } from './sharing.js'
import { uploadCalls } from './uploads.js'

export function createApi ({ device, token, readGrants, onSignedOut }) {
  const client = createClient({ device, token, readGrants, onSignedOut })

  return {
    account: accountCalls(client),
    content: contentCalls(client),
    files: fileCalls(client),
    links: linkCalls(client),
    locks: lockCalls(client),
    notifications: notificationCalls(client),
    session: sessionCalls(client),
    sharing: sharingCalls(client),
    uploads: uploadCalls(client)
  }
}
