// The owner's public links, newest first. A row opens the link's actions.

import { useInfiniteQuery } from '@tanstack/react-query'

import { linksQuery } from '#core/links/queries.js'
import { linkStrings } from '#strings/links.js'
import { EmptyState } from '#views/components/empty-state.jsx'
import { LinkDetails } from '#views/components/links/link-details.jsx'
import { PagedList } from '#views/components/paged-list.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useChosen } from '#views/hooks/use-chosen.js'
import { useAccount } from '#views/hooks/use-core.js'

import { LinkRow } from './link-row.jsx'

export function PublicLinks () {
  const { api } = useAccount()
  const query = useInfiniteQuery(linksQuery({ api }))
  const { chosen, choose, letGo } = useChosen(query)

  return (
    <>
      <PagedList
        query={query}
        renderItem={({ item }) => <LinkRow link={item} onOpen={() => choose(item)} />}
        empty={<EmptyState icon='link-variant' title={linkStrings.emptyTitle} hint={linkStrings.emptyHint} />}
      />
      {chosen && (
        <Sheet title={linkStrings.title(chosen.file.name)} onClose={letGo}>
          <LinkDetails link={chosen} onDisabled={letGo} />
        </Sheet>
      )}
    </>
  )
}
