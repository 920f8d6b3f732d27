// What an empty folder says, and offers to someone who may add to it.

import { filesStrings } from '#strings/files.js'
import { nameStrings } from '#strings/item-actions.js'
import { Button } from '#views/components/button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'

const EMPTY = { icon: 'folder-open-outline', title: filesStrings.emptyTitle }

export function EmptyFolder ({ canAdd, onUpload, onNewFolder }) {
  if (!canAdd) return <EmptyState {...EMPTY} hint={filesStrings.emptyReadOnlyHint} />

  return (
    <EmptyState {...EMPTY} hint={filesStrings.emptyHint}>
      <Button label={filesStrings.upload} onPress={onUpload} />
      <Button kind='secondary' label={nameStrings.newFolder} onPress={onNewFolder} />
    </EmptyState>
  )
}
