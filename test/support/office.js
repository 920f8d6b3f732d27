// سلمى's folder «عمل», which holds «عقد.txt» and is shared with عمر.

import { addFile, share } from './sharing.js'

export async function officeFolder (server, perms) {
  const owner = await server.signUp({ displayName: 'سلمى' })
  const recipient = await server.signUp({ displayName: 'عمر' })
  const folder = await owner.createFolder('عمل')
  const file = await addFile(owner, folder, { name: 'عقد.txt' })

  return { owner, recipient, folder, file, given: await share(owner, folder, recipient, perms) }
}
