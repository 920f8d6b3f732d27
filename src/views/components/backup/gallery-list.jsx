// A list of what the phone's gallery holds. It asks no server, so it never blames the connection.

import { backupStrings } from '#strings/backup.js'
import { common } from '#strings/common.js'
import { Button } from '#views/components/button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { LoadingState } from '#views/components/loading-state.jsx'
import { PagedList } from '#views/components/paged-list.jsx'

export function GalleryList ({ query, ...listProps }) {
  if (query.data) return <PagedList query={query} {...listProps} />
  if (!query.isError) return <LoadingState />

  return (
    <EmptyState icon='alert-circle-outline' title={backupStrings.phases.scanFailed}>
      <Button kind='secondary' label={common.retry} onPress={query.refetch} />
    </EmptyState>
  )
}
