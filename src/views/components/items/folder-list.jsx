// A PagedList of what is in a folder, or the prompt for the password that stands in its way.

import { ScrollView, StyleSheet } from 'react-native'

import { UnlockPrompt } from '#views/components/locks/unlock-prompt.jsx'
import { PagedList } from '#views/components/paged-list.jsx'

export function FolderList ({ query, ...listProps }) {
  if (query.error?.code !== 'folder_locked') return <PagedList query={query} {...listProps} />

  return (
    <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.prompt}>
      <UnlockPrompt key={query.error.folderId} folderId={query.error.folderId} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' }
})
