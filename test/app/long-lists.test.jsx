// Files with more in a folder than one page or one screen holds.

import { SECOND_MS } from '@khizana/common/time.js'
import { fireEvent } from '@testing-library/react-native'

import { itemsQuery } from '#core/files/queries.js'
import { openApp, serverForThisFile } from '#test/support/app.jsx'
import { eventually } from '#test/support/eventually.js'
import { addFile } from '#test/support/sharing.js'
import * as itemDetail from '#views/components/items/item-detail.js'

const ROW_HEIGHT = 64
const SCREENFUL = 15

const server = serverForThisFile()

const never = () => new Promise(() => {})
const numbers = (count) => Array.from({ length: count }, (_, index) => index + 1)
const rowsIn = (app) => app.screen.getAllByLabelText(/^خيارات/)

function scrollToRow (app, { row, of }) {
  fireEvent.scroll(rowsIn(app)[0], {
    nativeEvent: {
      contentOffset: { x: 0, y: (row - SCREENFUL / 2) * ROW_HEIGHT },
      contentSize: { width: 400, height: of * ROW_HEIGHT },
      layoutMeasurement: { width: 400, height: SCREENFUL * ROW_HEIGHT }
    }
  })
}

describe('a folder of more than one page', () => {
  let owner

  beforeAll(async () => {
    owner = await server.signUp()
    await Promise.all(numbers(105).map((number) => owner.createFolder(`مجلد ${number}`)))
  })

  test('loads its next page as the end comes near', async () => {
    const app = await openApp({ server, email: owner.email })
    await app.see('مجلد 1')

    scrollToRow(app, { row: 95, of: 100 })

    expect(await app.see('مجلد 101')).toBeVisible()
  })

  test('selects all of its items, not only those loaded', async () => {
    const app = await openApp({ server, email: owner.email })
    await app.longPress('مجلد 1')
    await app.press('تحديد')

    await app.press('تحديد الكل')

    expect(await app.see('105 عناصر محدَّدة')).toBeVisible()
  })
})

describe('a folder of 100,000 files', () => {
  // The cache is filled as if every page had been scrolled through, and no refetch is answered.
  async function openHugeFolder () {
    const owner = await server.signUp()
    const file = await addFile(owner)
    const items = numbers(100000).map((number) => ({ ...file, id: `${number}`, name: `ملف ${number}` }))

    function prepare ({ account, controls }) {
      const { queryKey } = itemsQuery({ folderId: 'root' })

      controls.network.intercept((request, send) => (request.path.endsWith('/items') ? never() : send()))
      account().queryClient.setQueryData(queryKey, { pages: [{ items }], pageParams: [null] })
    }

    const app = await openApp({ server, email: owner.email, prepare })
    await app.see(`ملف ${SCREENFUL}`)

    return app
  }

  test('mounts only the rows near the screen as it scrolls', async () => {
    const app = await openHugeFolder()

    scrollToRow(app, { row: 40, of: 100000 })

    await app.seeNo('ملف 1')
    expect(rowsIn(app).length).toBeLessThan(3 * SCREENFUL)
  })

  test('draws none of its rows again while an upload makes progress', async () => {
    const drawRow = jest.spyOn(itemDetail, 'itemDetail')
    const app = await openHugeFolder()
    const uploads = []
    app.controls.network.intercept((request, send) => {
      if (!request.path.startsWith('/uploads')) return send()

      uploads.push(request)
      return never()
    })
    app.controls.picker.willPick([{ name: 'عقد.pdf', content: new Uint8Array(1000) }])
    await app.account().uploads.pickDocuments({ folderId: null })
    await eventually(() => expect(uploads).toHaveLength(1))

    app.controls.clock.advance(SECOND_MS)
    uploads[0].onProgress(640)

    await app.see('64%')
    expect(drawRow.mock.calls.filter(([item]) => item.name === 'ملف 1')).toHaveLength(1)
  })
})
