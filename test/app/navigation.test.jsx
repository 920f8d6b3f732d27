// Moving about the app: the back button, links, and pages that keep their place.

import { act } from '@testing-library/react-native'
import { BackHandler, Dimensions, Platform } from 'react-native'

import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { addFile } from '#test/support/sharing.js'

const server = serverForThisFile()

async function appWithFileInFolder () {
  const owner = await server.signUp()
  const folder = await owner.createFolder('عمل')
  await addFile(owner, folder, { name: 'إجازة 2026.txt' })

  return { owner, folder, app: await openApp({ server, email: owner.email }) }
}

describe('the back button', () => {
  test('closes a sheet and leaves its page open', async () => {
    const { app } = await appWithFileInFolder()
    await app.press('عمل')
    await app.longPress('إجازة 2026.txt')

    await app.pressSystemBack()

    expect(await app.control('إجازة 2026.txt')).toBeVisible()
  })

  test('ends a selection before it leaves the folder', async () => {
    const { app } = await appWithFileInFolder()
    await app.press('عمل')
    await app.longPress('إجازة 2026.txt')
    await app.press('تحديد')

    await app.pressSystemBack()

    expect(await app.control('خيارات «إجازة 2026.txt»')).toBeVisible()
  })

  test('goes from another tab to Files', async () => {
    const app = await openApp({ server })
    await app.press('الإعدادات')

    await app.pressSystemBack()

    expect(await app.control('الملفات')).toBeSelected()
  })

  test('goes from Files out of the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp')
    const app = await openApp({ server })
    await app.see('لا توجد ملفات بعد')

    await app.pressSystemBack()

    expect(exitApp).toHaveBeenCalledTimes(1)
  })
})

describe('the back gesture of iOS', () => {
  const { width } = Dimensions.get('window')

  afterEach(() => jest.restoreAllMocks())

  async function openFolder () {
    const { app } = await appWithFileInFolder()
    jest.replaceProperty(Platform, 'OS', 'ios')
    await app.press('عمل')

    return app
  }

  async function dragLeft (app, { from }) {
    let page = await app.see('إجازة 2026.txt')
    while (!page.props.onMoveShouldSetResponderCapture) page = page.parent

    const touch = { touchActive: true, currentTimeStamp: 1, previousPageY: 0, currentPageY: 0 }
    const touchBank = [{ ...touch, previousPageX: from, currentPageX: from - 200 }]
    const event = {
      touchHistory: { touchBank, numberActiveTouches: 1, indexOfSingleActiveTouch: 0, mostRecentTimeStamp: 1 }
    }
    await act(async () => {
      if (page.props.onMoveShouldSetResponderCapture(event)) page.props.onResponderRelease(event)
    })
  }

  test('a drag from the right edge leaves the folder', async () => {
    const app = await openFolder()

    await dragLeft(app, { from: width - 4 })

    expect(app.hasControl('إجازة 2026.txt')).toBe(false)
  })

  test('a drag from the middle does not', async () => {
    const app = await openFolder()

    await dragLeft(app, { from: width / 2 })

    expect(app.hasControl('إجازة 2026.txt')).toBe(true)
  })

  test('a drag ends a selection before it leaves the folder', async () => {
    const app = await openFolder()
    await app.longPress('إجازة 2026.txt')
    await app.press('تحديد')

    await dragLeft(app, { from: width - 4 })

    expect(await app.control('خيارات «إجازة 2026.txt»')).toBeVisible()
  })
})

describe('links', () => {
  test('a link that launches the app opens its folder, with Files behind it', async () => {
    const { app, folder } = await appWithFileInFolder()

    await app.restart({ url: `khizana://folders/${folder.id}` })
    await app.see('إجازة 2026.txt')
    await app.press('رجوع')

    expect(await app.control('عمل')).toBeVisible()
  })

  test('a link that reopens the screens of a running app opens its folder', async () => {
    const { app, folder } = await appWithFileInFolder()
    await app.control('عمل')
    jest.spyOn(app.device.linking, 'initialUrl').mockResolvedValue(`khizana://folders/${folder.id}`)

    await app.reopenScreens()

    expect(await app.see('إجازة 2026.txt')).toBeVisible()
  })

  test('a link to someone else\'s folder says "No access"', async () => {
    const folder = await (await server.signUp()).createFolder('عمل')
    const app = await openApp({ server })

    app.controls.linking.arrive(`khizana://folders/${folder.id}`)

    expect(await app.see('لا تملك صلاحية الوصول')).toBeVisible()
  })
})
