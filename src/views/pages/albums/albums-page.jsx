// Chooses the albums to back up. The choice takes effect when it is saved, so that a slip of the
// finger uploads nothing.

import { useQuery } from '@tanstack/react-query'
import { useMemo, useState } from 'react'
import { useSelector } from 'react-redux'

import { albumsQuery } from '#core/backup/queries.js'
import { recordsOf } from '#core/queries/paged-query.js'
import { backupStrings } from '#strings/backup.js'
import { common } from '#strings/common.js'
import { isolate } from '#strings/format.js'
import { itemStrings } from '#strings/items.js'
import { GalleryAccess } from '#views/components/backup/gallery-access.jsx'
import { Button } from '#views/components/button.jsx'
import { CheckMark } from '#views/components/check-mark.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { Form } from '#views/components/form.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { PagedList } from '#views/components/paged-list.jsx'
import { SwitchRow } from '#views/components/switch-row.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount, useDevice } from '#views/hooks/use-core.js'
import { useGoBack } from '#views/hooks/use-go-back.js'
import { Page } from '#views/layouts/page.jsx'

const titleOf = (album) => album.title

export function AlbumsPage () {
  return (
    <Page back title={backupStrings.albums}>
      <GalleryAccess><AlbumChoice /></GalleryAccess>
    </Page>
  )
}

// A chosen album that is now empty keeps its row, so that it can be unticked.
function albumRows ({ listed, savedTitles }) {
  const counts = new Map(savedTitles?.map((title) => [title, 0]))
  for (const { title, count } of recordsOf(listed)) counts.set(title, count)

  const rows = [...counts].map(([title, count]) => ({ title, count }))

  return rows.sort((first, second) => second.count - first.count)
}

function AlbumChoice () {
  const { backup } = useAccount()
  const savedTitles = useSelector((state) => state.backup.albums)
  const query = useQuery(albumsQuery(useDevice()))
  const rows = useMemo(() => albumRows({ listed: query.data, savedTitles }), [query.data, savedTitles])
  const [titles, setTitles] = useState(savedTitles)
  const setAlbums = useAction({ run: backup.setAlbums })
  const goBack = useGoBack()
  const ticked = titles ?? rows.map(titleOf)

  function toggle (title) {
    setTitles(ticked.includes(title) ? ticked.filter((other) => other !== title) : [...ticked, title])
  }

  function save () {
    setAlbums.start(titles)
    goBack()
  }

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
    <>
      <SwitchRow
        title={backupStrings.allAlbums}
        detail={backupStrings.allAlbumsDetail}
        value={titles === null}
        onChange={(isAll) => setTitles(isAll ? null : ticked)}
      />
      <PagedList
        query={query}
        items={rows}
        keyExtractor={titleOf}
        renderItem={renderAlbum}
        empty={<EmptyState icon='image-album' title={backupStrings.noAlbums} hint={backupStrings.noAlbumsHint} />}
      />
      <Form>
        <Button
          label={titles?.length === 0 ? backupStrings.chooseAnAlbum : common.save}
          disabled={titles?.length === 0 || titles === savedTitles}
          onPress={save}
        />
      </Form>
    </>
  )
}
