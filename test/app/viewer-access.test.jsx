// The Viewer hides a file as soon as the person may no longer see it.

import { appWithLockedFolder, BINARY, unlock } from '#test/support/app-with-files.jsx'
import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { addFile, share } from '#test/support/sharing.js'

const server = serverForThisFile()

test('a file that is revoked while it is open disappears', async () => {
  const [owner, recipient] = await Promise.all([server.signUp(), server.signUp()])
  const file = await addFile(owner, null, { name: 'مخطط.dwg', bytes: BINARY })
  const given = await share(owner, file, recipient)
  const app = await openApp({ server, email: recipient.email })
  await app.restart({ url: `khizana://view/${file.id}` })
  await app.see('مخطط.dwg')

  await owner.delete(`/shares/${given.id}`)

  await app.see('لا تملك صلاحية الوصول')
  expect(app.texts()).not.toContain('مخطط.dwg')
})

test('an open locked file asks for the password again after the app was in the background', async () => {
  const app = await appWithLockedFolder(server)
  await app.press('خاص')
  await unlock(app)
  await app.press('سري.dwg')
  await app.see('ملف DWG')

  app.controls.appState.set('background')
  await app.seeNo('سري.dwg')
  app.controls.appState.set('active')
  await unlock(app)

  await app.see('ملف DWG')
})
