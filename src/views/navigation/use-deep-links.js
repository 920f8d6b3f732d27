// Opens the link that launched the app, and those that arrive while it runs.

import { createContext, useContext, useEffect, useEffectEvent } from 'react'
import { useNavigate } from 'react-router-native'

import { reportUnexpected } from '#core/report-unexpected.js'
import { useDevice } from '#views/hooks/use-core.js'

import { pathOfLink } from './deep-link.js'

// The system repeats the launch link whenever it is asked, even to the next account that signs in.
// So the root view keeps a ref that says whether the link has been followed.
export const LaunchLinkFollowed = createContext(null)

export function useDeepLinks () {
  const device = useDevice()
  const followedRef = useContext(LaunchLinkFollowed)
  const navigate = useNavigate()

  const follow = useEffectEvent((url) => {
    const path = url && pathOfLink(url)
    if (path) navigate(path)
  })

  useEffect(() => {
    if (!followedRef.current) {
      followedRef.current = true
      device.linking.initialUrl().then((url) => follow(url)).catch(reportUnexpected(device))
    }

    return device.linking.subscribe((url) => follow(url))
  }, [device, followedRef])
}
