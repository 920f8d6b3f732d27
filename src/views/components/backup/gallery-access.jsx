// Asks for the gallery permission, and shows its children only once the gallery can be read.

import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'

import { mayReadGallery } from '#core/backup/scanner.js'
import { common } from '#strings/common.js'
import { pickerStrings } from '#strings/media-picker.js'
import { Button } from '#views/components/button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { ErrorState } from '#views/components/error-state.jsx'
import { LoadingState } from '#views/components/loading-state.jsx'
import { Notice } from '#views/components/notice.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useDevice } from '#views/hooks/use-core.js'

// It asks once. After that it only looks, as on a return from the phone's settings.
function usePermission () {
  const { gallery, appState } = useDevice()
  const queryClient = useQueryClient()
  const asking = useRef(null)

  useEffect(() => appState.subscribe((state) => {
    if (state === 'active') queryClient.invalidateQueries({ queryKey: ['gallery'] })
  }), [appState, queryClient])

  return useQuery({
    queryKey: ['gallery', 'permission'],
    async queryFn () {
      asking.current ??= gallery.requestPermission()
      await asking.current
      return { status: await gallery.permission() }
    },
    meta: { persist: false },
    gcTime: 0
  })
}

export function GalleryAccess ({ children }) {
  const { gallery, linking } = useDevice()
  const { data: permission, error, refetch } = usePermission()
  const chooseMore = useAction({ run: () => gallery.chooseMore(), stale: [['gallery']] })

  if (error) return <ErrorState error={error} onRetry={refetch} />
  if (!permission) return <LoadingState />

  if (!mayReadGallery(permission.status)) {
    return (
      <EmptyState
        icon='image-off-outline'
        title={pickerStrings.noPermission}
        hint={pickerStrings.noPermissionHint}
      >
        <Button label={common.openSettings} onPress={linking.openSettings} />
      </EmptyState>
    )
  }

  return (
    <>
      {permission.status === 'limited' && (
        <Notice
          text={pickerStrings.limited}
          action={{ label: pickerStrings.chooseMore, onPress: chooseMore.start }}
        />
      )}
      {children}
    </>
  )
}
