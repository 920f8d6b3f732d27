// The senders whom this person has blocked.

import { useInfiniteQuery } from '@tanstack/react-query'

import { blockedQuery } from '#core/sharing/queries.js'
import { isolate, isolateLtr } from '#strings/format.js'
import { blockedStrings } from '#strings/sharing.js'
import { Avatar } from '#views/components/avatar.jsx'
import { Button } from '#views/components/button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { PagedList } from '#views/components/paged-list.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useOnline } from '#views/hooks/use-online.js'
import { Page } from '#views/layouts/page.jsx'

export function BlockedPage () {
  const { api } = useAccount()
  const query = useInfiniteQuery(blockedQuery({ api }))
  const { title, emptyTitle, emptyHint } = blockedStrings

  return (
    <Page back title={title}>
      <PagedList
        query={query}
        keyExtractor={(person) => person.publicId}
        renderItem={({ item }) => <BlockedPerson person={item} />}
        empty={<EmptyState icon='account-cancel-outline' title={emptyTitle} hint={emptyHint} />}
      />
    </Page>
  )
}

function BlockedPerson ({ person: { publicId, displayName } }) {
  const { api } = useAccount()
  const online = useOnline()
  const unblock = useAction({
    run: () => api.sharing.unblock(publicId),
    stale: [['blocks']],
    done: blockedStrings.unblocked
  })

  const button = (
    <Button
      kind='text'
      label={blockedStrings.unblock}
      accessibilityLabel={blockedStrings.unblockOf(displayName)}
      disabled={!online}
      busy={unblock.busy}
      onPress={unblock.start}
    />
  )

  return (
    <ListRow
      title={isolate(displayName)}
      detail={isolateLtr(publicId)}
      start={<Avatar name={displayName} />}
      end={button}
    />
  )
}
