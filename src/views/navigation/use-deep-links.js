// Opens the link that launched the app, and those that arrive while it runs.

import { createContext, useContext, useEffect, useEffectEvent } from 'react'
import { useNavigate } from 'react-router-native'

import { reportUnexpected } from '#core/report-unexpected.js'
import { useDevice } from '#views/hooks/use-core.js'

import { pathOfLink } from './deep-link.js'

// An object for each launch of the screens. Android can launch them again in the same JavaScript.
export const Launch = createContext(null)

// The system repeats the launch link whenever it is asked, even to the next account that signs in.
const launchesFollowed = new WeakSet()

export function useDeepLinks () {
  const device = useDevice()
  const launch = useContext(Launch)
  const navigate = useNavigate()

  const follow = useEffectEvent((url) => {
    const path = url && pathOfLink(url)
    if (path) navigate(path)
  })

  useEffect(() => {
    if (!launchesFollowed.has(launch)) {
      launchesFollowed.add(launch)
      device.linking.initialUrl().then((url) => follow(url)).catch(reportUnexpected(device))
    }

    return device.linking.subscribe((url) => follow(url))
  }, [device, launch])
}
