// One public link in the list: its picture, address, views and date.

import { StyleSheet } from 'react-native'

import { formatDate } from '#strings/dates.js'
import { isolate, joinDetails } from '#strings/format.js'
import { linkStrings, linkText } from '#strings/links.js'
import { sizes, space } from '#styles/tokens.js'
import { Thumbnail } from '#views/components/content/thumbnail.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { useCopy } from '#views/hooks/use-copy.js'
import { useDevice } from '#views/hooks/use-core.js'

export function LinkRow ({ link, onOpen }) {
  const { clock } = useDevice()
  const copy = useCopy()
  const { file, status, url } = link

  const state = status === 'ready' ? linkStrings.views(link.views) : linkStrings[status]
  const date = formatDate({ date: link.createdAt, now: clock.now() })

  const copyButton = (
    <IconButton
      icon='content-copy'
      tone='secondary'
      label={linkStrings.copyOf(file.name)}
      disabled={status === 'failed'}
      onPress={() => copy(url)}
    />
  )

  return (
    <ListRow
      start={<Thumbnail item={file} size={sizes.thumbnail} />}
      title={isolate(file.name)}
      titleLines={1}
      label={linkStrings.actionsOf(file.name)}
      detail={`${linkText(url)}\n${joinDetails([state, date])}`}
      detailTone={status === 'failed' ? 'error' : 'secondary'}
      end={copyButton}
      style={styles.row}
      onPress={onOpen}
    />
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs }
})
