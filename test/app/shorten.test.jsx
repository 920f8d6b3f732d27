// The link shortener.

import { openApp, serverForThisFile } from '#test/support/app.jsx'

const server = serverForThisFile()

async function openShortener () {
  const app = await openApp({ server })
  await app.press('الأدوات')
  await app.press('اختصار رابط')

  return app
}

test('an address with no scheme is told what it lacks', async () => {
  const app = await openShortener()

  await app.type('الرابط الطويل', 'example.com')
  await app.press('اختصار')

  expect(await app.see(/يجب أن يبدأ الرابط بـ https/)).toBeVisible()
})

test('a short link leaves the screen when its address is edited', async () => {
  const app = await openShortener()
  await app.type('الرابط الطويل', ' https://example.com/a ')
  await app.press('اختصار')
  await app.see('الرابط القصير')

  await app.type('الرابط الطويل', 'https://example.com/b')

  await app.seeNo('الرابط القصير')
})
