// All of the owner's photos and videos by the month they were taken, under the state of the backup.

import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback, useMemo, useRef, useState } from 'react'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { allPhotosOf, photoMonthsQuery, timelineQuery } from '#core/photos/queries.js'
import { timelineRows } from '#core/photos/timeline-rows.js'
import { recordsOf } from '#core/queries/paged-query.js'
import { backupStrings } from '#strings/backup.js'
import { photosStrings } from '#strings/photos.js'
import { tabNames } from '#strings/tabs.js'
import { BackupStrip } from '#views/components/backup/backup-strip.jsx'
import { useGrid } from '#views/components/content/use-grid.js'
import { IconButton } from '#views/components/icon-button.jsx'
import { ItemActions } from '#views/components/items/item-actions.jsx'
import { selectionFrame } from '#views/components/items/selection-frame.jsx'
import { useSelection } from '#views/components/items/use-selection.js'
import { NotificationBell } from '#views/components/notification-bell.jsx'
import { PagedList } from '#views/components/paged-list.jsx'
import { useAccount } from '#views/hooks/use-core.js'
import { Page } from '#views/layouts/page.jsx'

import { MonthHeading } from './month-heading.jsx'
import { MonthSheet } from './month-sheet.jsx'
import { NoPhotos } from './no-photos.jsx'
import { PhotoRow } from './photo-row.jsx'
import { WaitingPhotos } from './waiting-photos.jsx'

const kindOf = (row) => row.kind

export function PhotosPage () {
  const { api } = useAccount()
  const queryClient = useQueryClient()
  const navigate = useNavigate()
  const list = useRef(null)
  const [jumpingFrom, setJumpingFrom] = useState(null)
  const [pressedFile, setPressedFile] = useState(null)
  const selection = useSelection()
  const selecting = selection.items.size > 0

  const { columns, tileSize } = useGrid()
  const query = useQuery(photoMonthsQuery({ api }))
  const months = useMemo(() => recordsOf(query.data), [query.data])
  const hasWaiting = useSelector((state) => state.backup.waitingAssets.length > 0)
  const { rows, headingIndexes } = useMemo(() => {
    return timelineRows({ months, columns, hasWaiting })
  }, [months, columns, hasWaiting])

  const open = useCallback((file, month) => {
    navigate(`/view/${file.id}`, { state: { file, query: timelineQuery({ api, queryClient, month }) } })
  }, [navigate, api, queryClient])

  const selectMonth = (month) => selection.addFetched(() => allPhotosOf({ api, month }))

  function renderRow ({ item: row }) {
    if (row.kind === 'waiting') return <WaitingPhotos />
    if (row.kind === 'month') {
      return (
        <MonthHeading
          month={row.month}
          busy={selection.fetching}
          onPress={setJumpingFrom}
          onSelect={selecting && selectMonth}
        />
      )
    }

    return (
      <PhotoRow
        {...row}
        size={tileSize}
        selected={selection.items}
        onPress={selecting ? selection.toggle : open}
        onActions={setPressedFile}
      />
    )
  }

  function refetch (options) {
    queryClient.invalidateQueries({ queryKey: ['photos', 'month'] }, options)

    return query.refetch(options)
  }

  function jumpTo (month) {
    setJumpingFrom(null)
    list.current.scrollToIndex({ index: rows.findIndex((row) => row.month === month) })
  }

  const actions = (
    <>
      {months.length > 1 && (
        <IconButton
          icon='calendar-month-outline'
          label={photosStrings.jump}
          onPress={() => setJumpingFrom(months[0].month)}
        />
      )}
      <IconButton icon='cloud-sync-outline' label={backupStrings.title} onPress={() => navigate('/backup')} />
      <NotificationBell />
    </>
  )
  const frame = selecting ? selectionFrame(selection) : { title: tabNames.photos, actions }

  return (
    <Page {...frame}>
      <BackupStrip />
      <PagedList
        ref={list}
        query={{ ...query, refetch }}
        items={rows}
        empty={<NoPhotos />}
        renderItem={renderRow}
        getItemType={kindOf}
        stickyHeaderIndices={headingIndexes}
      />
      {jumpingFrom && (
        <MonthSheet
          months={months}
          openAt={jumpingFrom}
          onChoose={jumpTo}
          onClose={() => setJumpingFrom(null)}
        />
      )}
      {pressedFile && (
        <ItemActions item={pressedFile} onSelect={selection.toggle} onClose={() => setPressedFile(null)} />
      )}
    </Page>
  )
}
