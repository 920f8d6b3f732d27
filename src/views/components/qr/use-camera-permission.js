// Asks for the camera, and looks again when the person comes back from the phone's settings.

import { useEffect, useState } from 'react'

import { reportUnexpected } from '#core/report-unexpected.js'
import { useDevice } from '#views/hooks/use-core.js'

/** Gives 'asking', 'granted' or 'denied'. */
export function useCameraPermission () {
  const device = useDevice()
  const [permission, setPermission] = useState('asking')

  useEffect(() => {
    const { appState, camera } = device

    async function ask () {
      setPermission(await camera.requestPermission() === 'granted' ? 'granted' : 'denied')
    }

    async function lookAgain () {
      if (await camera.permission() === 'granted') setPermission('granted')
    }

    ask().catch(reportUnexpected(device))
    return appState.subscribe((state) => state === 'active' && lookAgain().catch(reportUnexpected(device)))
  }, [device])

  return permission
}
