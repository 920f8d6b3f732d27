// The owner's public links, newest first. A row opens the link's actions.

import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { linksQuery } from '#core/links/queries.js'
import { recordsOf } from '#core/queries/paged-query.js'
import { linkStrings } from '#strings/links.js'
import { EmptyState } from '#views/components/empty-state.jsx'
import { PagedList } from '#views/components/paged-list.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useAccount } from '#views/hooks/use-core.js'
import { LinkDetails } from './link-details.jsx'
import { LinkRow } from './link-row.jsx'

export function PublicLinksList () {
  const { api } = useAccount()
  const query = useInfiniteQuery(linksQuery({ api }))
  const [openId, setOpenId] = useState(null)

  const openLink = recordsOf(query.data).find((link) => link.id === openId)
  const close = () => setOpenId(null)

  return (
    <>
      <PagedList
        query={query}
        renderItem={({ item }) => <LinkRow link={item} onOpen={() => setOpenId(item.id)} />}
        empty={<EmptyState icon='link-variant' title={linkStrings.emptyTitle} hint={linkStrings.emptyHint} />}
      />
      {openLink && (
        <Sheet title={linkStrings.title(openLink.file.name)} onClose={close}>
          <LinkDetails link={openLink} onDisabled={close} />
        </Sheet>
      )}
    </>
  )
}
