// Opens the link that launched the app, and those that arrive while it runs.

import { useEffect, useEffectEvent } from 'react'
import { useNavigate } from 'react-router-native'

import { reportUnexpected } from '#core/report-unexpected.js'
import { useDevice } from '#views/hooks/use-core.js'

import { pathOfLink } from './deep-link.js'

// The system repeats the launch link whenever it is asked, even to the next account that signs in.
const launchesFollowed = new WeakSet()

export function useDeepLinks () {
  const device = useDevice()
  const navigate = useNavigate()

  const follow = useEffectEvent((url) => {
    const path = url && pathOfLink(url)
    if (path) navigate(path)
  })

  useEffect(() => {
    if (!launchesFollowed.has(device)) {
      launchesFollowed.add(device)
      device.linking.initialUrl().then((url) => follow(url)).catch(reportUnexpected(device))
    }

    return device.linking.subscribe((url) => follow(url))
  }, [device])
}
