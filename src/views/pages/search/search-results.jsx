// The items whose names hold `text`, or the most recent files when it is empty.

import { useInfiniteQuery } from '@tanstack/react-query'
import { useMemo, useState } from 'react'

import { recentsQuery, searchQuery } from '#core/files/queries.js'
import { searchStrings } from '#strings/search.js'
import { EmptyState } from '#views/components/empty-state.jsx'
import { ItemActions } from '#views/components/items/item-actions.jsx'
import { ItemRow } from '#views/components/items/item-row.jsx'
import { PagedList } from '#views/components/paged-list.jsx'
import { SectionTitle } from '#views/components/section-title.jsx'
import { useAccount } from '#views/hooks/use-core.js'
import { useOpenItem } from '#views/hooks/use-open-item.js'

export function SearchResults ({ text }) {
  const { api } = useAccount()
  const queryOptions = useMemo(() => (text ? searchQuery({ api, text }) : recentsQuery({ api })), [api, text])
  const query = useInfiniteQuery(queryOptions)
  const openItem = useOpenItem({ query: queryOptions })
  const [actedOn, setActedOn] = useState(null)

  const title = text ? searchStrings.results : searchStrings.recents
  const empty = text
    ? <EmptyState icon='magnify' title={searchStrings.noResults} hint={searchStrings.noResultsHint(text)} />
    : <EmptyState icon='history' title={searchStrings.noRecents} hint={searchStrings.noRecentsHint} />

  return (
    <>
      <PagedList
        key={text}
        query={query}
        renderItem={({ item }) => <ItemRow item={item} onPress={openItem} onActions={setActedOn} />}
        ListHeaderComponent={<SectionTitle>{title}</SectionTitle>}
        empty={empty}
      />
      {actedOn && <ItemActions key={actedOn.id} item={actedOn} onClose={() => setActedOn(null)} />}
    </>
  )
}
