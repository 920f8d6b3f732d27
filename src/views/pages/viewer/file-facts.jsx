// What there is to know about a file, a fact a line.

import { StyleSheet, View } from 'react-native'

import { extensionOf, fileKind } from '#core/content/file-kind.js'
import { formatDateTime } from '#strings/dates.js'
import { formatDuration, formatSize, isolate, isolateLtr } from '#strings/format.js'
import { viewerStrings } from '#strings/viewer.js'
import { colors, sizes, space } from '#styles/tokens.js'
import { Text } from '#views/components/text.jsx'
import { useDevice } from '#views/hooks/use-core.js'

// Without its offset, the time reads as it did on the clock where the photo was taken.
const withoutOffset = (time) => time.slice(0, 'YYYY-MM-DDTHH:MM:SS'.length)

export function FileFacts ({ file }) {
  const now = useDevice().clock.now()
  const facts = {
    name: isolate(file.name),
    type: `${viewerStrings.kinds[fileKind(file)]} ${isolateLtr(extensionOf(file).slice(1).toUpperCase())}`,
    size: formatSize(file.sizeBytes),
    duration: file.durationSeconds && formatDuration(file.durationSeconds),
    taken: file.takenAt && formatDateTime({ date: withoutOffset(file.takenAt), now }),
    uploaded: formatDateTime({ date: file.createdAt, now }),
    uploader: isolate(file.uploaderName)
  }

  return Object.entries(facts).filter(([, value]) => value).map(([fact, value]) => (
    <View accessible key={fact} style={styles.line}>
      <Text variant='label' tone='secondary'>{viewerStrings.facts[fact]}</Text>
      <Text variant='label' align='end' style={styles.value}>{value}</Text>
    </View>
  ))
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: space.md,
    marginHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.hairline
  },
  value: { flex: 1 }
})
