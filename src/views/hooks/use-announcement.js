// Has a screen reader say a text when it appears or changes. A phone's Text ignores `aria-live`.

import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

export function useAnnouncement (text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
