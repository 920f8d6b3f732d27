// The screen that stands in for one that fails to draw.

import { fireEvent, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { createStandInDevice } from '#dev/stand-ins/device.js'
import { ErrorBoundary } from '#views/components/error-boundary.jsx'
import { CoreContext } from '#views/hooks/use-core.js'

const failure = new Error('broken')

async function drawBrokenScreen () {
  const { device, controls } = createStandInDevice({})
  const trouble = { present: true }
  function Flaky () {
    if (trouble.present) throw failure

    return <Text>الملفات</Text>
  }

  jest.spyOn(console, 'error').mockImplementation(() => {})
  render(<CoreContext value={{ device }}><ErrorBoundary><Flaky /></ErrorBoundary></CoreContext>)
  await screen.findByText('حدث خطأ غير متوقع')

  return { controls, trouble }
}

afterEach(() => console.error.mockRestore())

test('a screen that fails to draw is reported', async () => {
  const { controls } = await drawBrokenScreen()

  expect(controls.crashReports.recorded).toEqual([failure])
})

test('a screen that fails to draw is drawn again on Retry', async () => {
  const { trouble } = await drawBrokenScreen()
  trouble.present = false

  fireEvent.press(screen.getByRole('button', { name: 'إعادة المحاولة' }))

  expect(await screen.findByText('الملفات')).toBeVisible()
})
