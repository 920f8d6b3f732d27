// The items whose names hold `text`, or the most recent files when it is empty.

import { useInfiniteQuery } from '@tanstack/react-query'
import { useMemo } from 'react'

import { recentsQuery, searchQuery } from '#core/files/queries.js'
import { searchStrings } from '#strings/search.js'
import { EmptyState } from '#views/components/empty-state.jsx'
import { ItemActions } from '#views/components/items/item-actions.jsx'
import { ItemRow } from '#views/components/items/item-row.jsx'
import { PagedList } from '#views/components/paged-list.jsx'
import { SectionTitle } from '#views/components/section-title.jsx'
import { useChosen } from '#views/hooks/use-chosen.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useOpenItem } from '#views/hooks/use-open-item.js'

export function SearchResults ({ text }) {
  const { api } = useAccount()
  const queryOptions = useMemo(() => (text ? searchQuery({ api, text }) : recentsQuery({ api })), [api, text])
  const query = useInfiniteQuery(queryOptions)
  const openItem = useOpenItem({ query: queryOptions })
  const { chosen, choose, letGo } = useChosen(query)

  const title = text ? searchStrings.results : searchStrings.recents
  const empty = text
    ? <EmptyState icon='magnify' title={searchStrings.noResults} hint={searchStrings.noResultsHint(text)} />
    : <EmptyState icon='history' title={searchStrings.noRecents} hint={searchStrings.noRecentsHint} />

  return (
    <>
      <PagedList
        key={text}
        query={query}
        renderItem={({ item }) => <ItemRow item={item} onPress={openItem} onActions={choose} />}
        ListHeaderComponent={<SectionTitle>{title}</SectionTitle>}
        empty={empty}
      />
      {chosen && <ItemActions key={chosen.id} item={chosen} onClose={letGo} />}
    </>
  )
}
