// All of the owner's photos and videos by the month they were taken, under the state of the backup.

import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback, useMemo, useRef, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useNavigate } from 'react-router-native'

import { photoMonthsQuery, timelineQuery } from '#core/photos/queries.js'
import { timelineRows } from '#core/photos/timeline-rows.js'
import { recordsOf } from '#core/queries/paged-query.js'
import { photosStrings } from '#strings/photos.js'
import { tabNames } from '#strings/tabs.js'
import { BackupStrip } from '#views/components/backup/backup-strip.jsx'
import { Button } from '#views/components/button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { ItemActions } from '#views/components/items/item-actions.jsx'
import { NotificationBell } from '#views/components/notification-bell.jsx'
import { PagedList } from '#views/components/paged-list.jsx'
import { useAccount } from '#views/hooks/use-core.js'
import { Page } from '#views/layouts/page.jsx'

import { MonthHeading } from './month-heading.jsx'
import { MonthSheet } from './month-sheet.jsx'
import { PhotoRow } from './photo-row.jsx'

const FEWEST_COLUMNS = 4
const WIDEST_TILE = 128

const kindOf = (row) => row.kind

export function PhotosPage () {
  const { api } = useAccount()
  const queryClient = useQueryClient()
  const navigate = useNavigate()
  const list = useRef(null)
  const [jumpingFrom, setJumpingFrom] = useState(null)
  const [pressedFile, setPressedFile] = useState(null)

  const { width } = useWindowDimensions()
  const columns = Math.max(FEWEST_COLUMNS, Math.ceil(width / WIDEST_TILE))
  const query = useQuery(photoMonthsQuery({ api }))
  const months = useMemo(() => recordsOf(query.data), [query.data])
  const { rows, headingIndexes } = useMemo(() => timelineRows({ months, columns }), [months, columns])

  const open = useCallback(({ file, month }) => {
    navigate(`/view/${file.id}`, { state: { file, query: timelineQuery({ api, queryClient, month }) } })
  }, [navigate, api, queryClient])

  const renderRow = useCallback(({ item: row }) => {
    if (row.kind === 'month') return <MonthHeading month={row.month} onPress={setJumpingFrom} />

    return <PhotoRow {...row} width={width} columns={columns} onOpen={open} onActions={setPressedFile} />
  }, [width, columns, open])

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
      <IconButton icon='cloud-sync-outline' label={photosStrings.backup} onPress={() => navigate('/backup')} />
      <NotificationBell />
    </>
  )
  const empty = (
    <EmptyState icon='image-multiple-outline' title={photosStrings.emptyTitle} hint={photosStrings.emptyHint}>
      <Button label={photosStrings.startBackup} onPress={() => navigate('/backup')} />
    </EmptyState>
  )

  return (
    <Page title={tabNames.photos} actions={actions}>
      <BackupStrip />
      <PagedList
        ref={list}
        query={{ ...query, refetch }}
        items={rows}
        empty={empty}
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
      {pressedFile && <ItemActions item={pressedFile} onClose={() => setPressedFile(null)} />}
    </Page>
  )
}
