// The gallery's albums, largest first, each with its tick.

import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'

import { albumsQuery } from '#core/backup/queries.js'
import { albumStrings } from '#strings/albums.js'
import { isolate } from '#strings/format.js'
import { itemStrings } from '#strings/items.js'
import { GalleryList } from '#views/components/backup/gallery-list.jsx'
import { CheckMark } from '#views/components/check-mark.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { SwitchRow } from '#views/components/switch-row.jsx'
import { useDevice } from '#views/hooks/use-core.js'

const titleOf = (album) => album.title

/** `titles` are the ticked albums, or null for all of them and any that are made later. */
export function AlbumList ({ titles, savedTitles, onChange }) {
  const query = useQuery(albumsQuery(useDevice()))
  const listed = query.data?.items
  const rows = useMemo(() => listed ? albumRows({ listed, savedTitles }) : [], [listed, savedTitles])
  const ticked = titles ?? rows.map(titleOf)

  function toggle (title) {
    onChange(ticked.includes(title) ? ticked.filter((other) => other !== title) : [...ticked, title])
  }

  const allAlbums = (
    <SwitchRow
      title={albumStrings.all}
      detail={albumStrings.allDetail}
      value={titles === null}
      onChange={(isAll) => onChange(isAll ? null : [])}
    />
  )

  const renderAlbum = ({ item: { title, count } }) => (
    <ListRow
      role='checkbox'
      aria-checked={ticked.includes(title)}
      title={isolate(title)}
      detail={itemStrings.fileCount(count)}
      mark={<CheckMark checked={ticked.includes(title)} />}
      onPress={() => toggle(title)}
    />
  )

  return (
    <GalleryList
      query={query}
      items={rows}
      keyExtractor={titleOf}
      renderItem={renderAlbum}
      ListHeaderComponent={allAlbums}
      empty={<EmptyState icon='image-album' title={albumStrings.empty} hint={albumStrings.emptyHint} />}
    />
  )
}

// A chosen album that is now empty keeps its row, so that it can be unticked.
function albumRows ({ listed, savedTitles }) {
  const counts = new Map(savedTitles?.map((title) => [title, 0]))
  for (const { title, count } of listed) counts.set(title, count)

  const rows = [...counts].map(([title, count]) => ({ title, count }))

  return rows.sort((first, second) => second.count - first.count)
}
