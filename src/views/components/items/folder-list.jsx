// A PagedList of what is in a folder, or the prompt for the password that stands in its way.

import { StyleSheet } from 'react-native'

import { FormScroll } from '#views/components/form-scroll.jsx'
import { UnlockPrompt } from '#views/components/locks/unlock-prompt.jsx'
import { PagedList } from '#views/components/paged-list.jsx'
import { useStandingError } from '#views/hooks/use-standing-error.js'

export function FolderList ({ query, onFolderDeleted, ...listProps }) {
  const error = useStandingError(query)
  if (error?.code !== 'folder_locked') return <PagedList query={query} {...listProps} />

  return (
    <FormScroll contentContainerStyle={styles.prompt}>
      <UnlockPrompt folderId={error.folderId} onDeleted={onFolderDeleted} />
    </FormScroll>
  )
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' }
})
