// Search, and the recent files that it opens with.

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { addFile } from '#test/support/sharing.js'

const server = serverForThisFile()

async function openSearch () {
  const owner = await server.signUp()
  await addFile(owner, await owner.createFolder('عمل'), { name: 'إجازة 2026.txt' })

  const app = await openApp({ server, email: owner.email })
  await app.press('البحث')

  return app
}

test('Search opens on the recent files, from any folder', async () => {
  const app = await openSearch()

  expect(await app.control('إجازة 2026.txt')).toBeVisible()
})

test('Search finds a name however it is spelt', async () => {
  const app = await openSearch()

  await app.type('اسم الملف أو المجلد', 'اجازه ٢٠٢٦')

  await app.see('النتائج')
  expect(app.hasControl('إجازة 2026.txt')).toBe(true)
})

test('Search is as it was left after a visit to a result', async () => {
  const app = await openSearch()
  await app.type('اسم الملف أو المجلد', 'عمل')
  await app.press('عمل')

  await app.pressSystemBack()

  expect(app.screen.getByLabelText('اسم الملف أو المجلد')).toHaveDisplayValue('عمل')
})
