// How far the backup has got, the file that it is sending, or why it waits.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { backupStrings } from '#strings/backup.js'
import { formatDateTime } from '#strings/dates.js'
import { formatNumber, formatSizeOf, isolate } from '#strings/format.js'
import { space } from '#styles/tokens.js'
import { backupTone } from '#views/components/backup/backup-tone.js'
import { Card } from '#views/components/card.jsx'
import { ProgressBar } from '#views/components/progress-bar.jsx'
import { Text } from '#views/components/text.jsx'
import { useBackupStatusText } from '#views/hooks/use-backup-status-text.js'
import { useDevice } from '#views/hooks/use-core.js'

export function ProgressCard () {
  const { clock } = useDevice()
  const progress = useSelector((state) => state.backup)
  const { phase, doneCount, totalCount, current, timeLeftMs, lastRunAt } = progress
  const status = useBackupStatusText()
  const hint = backupStrings.hints[phase]

  return (
    <Card>
      {phase !== 'off' && <Counts doneCount={doneCount} totalCount={totalCount} isDone={phase === 'done'} />}
      <View>
        {current
          ? <CurrentFile {...current} />
          : <Text strong variant='label' tone={backupTone(phase)}>{status}</Text>}
        {hint && <Text variant='caption' tone='secondary'>{hint}</Text>}
        <View style={[styles.line, styles.wrapping]}>
          {lastRunAt !== null && (
            <Text variant='caption' tone='secondary'>
              {backupStrings.lastRun(formatDateTime({ date: lastRunAt, now: clock.now() }))}
            </Text>
          )}
          {timeLeftMs !== null && <Text variant='caption' tone='secondary'>{backupStrings.timeLeft(timeLeftMs)}</Text>}
        </View>
      </View>
    </Card>
  )
}

function Counts ({ doneCount, totalCount, isDone }) {
  const spoken = `${backupStrings.copied} ${backupStrings.doneOfTotal({ doneCount, totalCount })}`

  return (
    <>
      <View accessible aria-label={spoken}>
        <Text variant='caption' tone='secondary'>{backupStrings.copied}</Text>
        <View style={styles.counts}>
          <Text variant='display'>{formatNumber(doneCount)}</Text>
          <Text tone='secondary'>{backupStrings.ofTotal(totalCount)}</Text>
        </View>
      </View>
      <ProgressBar
        fraction={doneCount / totalCount}
        label={backupStrings.progress}
        tone={isDone ? 'success' : 'accent'}
      />
    </>
  )
}

function CurrentFile ({ name, sentBytes, sizeBytes }) {
  return (
    <View style={styles.line}>
      <Text variant='caption' numberOfLines={1} ellipsizeMode='middle' style={styles.name}>{isolate(name)}</Text>
      <Text variant='caption' tone='secondary'>{formatSizeOf({ part: sentBytes, whole: sizeBytes })}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: space.md },
  wrapping: { flexWrap: 'wrap' },
  name: { flexShrink: 1 }
})
