// How far the backup has got, the file that it is sending, or why it waits.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { backupStrings } from '#strings/backup.js'
import { formatDateTime } from '#strings/dates.js'
import { formatNumber, formatSizeOf, isolate } from '#strings/format.js'
import { space } from '#styles/tokens.js'
import { backupTone, isSetUp } from '#views/components/backup/phases.js'
import { Card } from '#views/components/card.jsx'
import { ProgressBar } from '#views/components/progress-bar.jsx'
import { Framed, Text } from '#views/components/text.jsx'
import { useCause } from '#views/components/uploads/use-cause.js'
import { useBackupStatusText } from '#views/hooks/use-backup-status-text.js'
import { useDevice } from '#views/hooks/use-core.js'

import { NextStep } from './next-step.jsx'

export function ProgressCard () {
  const progress = useSelector((state) => state.backup)
  const { phase, totalCount, current, failures } = progress
  const status = useBackupStatusText()
  const cause = useCause(failures)
  const hint = phase === 'incomplete' && cause ? cause : backupStrings.hints[phase]

  return (
    <Card>
      {isSetUp(phase) && totalCount > 0 && <Counts {...progress} />}
      <View>
        {phase === 'running' && current
          ? <CurrentFile {...current} />
          : <Text strong variant='label' tone={backupTone(phase)}>{status}</Text>}
        {hint && <Text variant='caption' tone='secondary'>{hint}</Text>}
        <Times {...progress} />
      </View>
      <NextStep />
    </Card>
  )
}

function Counts ({ phase, isLimited, doneCount, totalCount }) {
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
        tone={phase === 'done' && !isLimited ? 'success' : 'accent'}
      />
    </>
  )
}

function CurrentFile ({ name, sentBytes, sizeBytes }) {
  return (
    <Framed value>
      <View style={styles.line}>
        <Text variant='label' numberOfLines={1} ellipsizeMode='middle' style={styles.name}>{isolate(name)}</Text>
        <Text variant='label' tone='secondary'>{formatSizeOf({ part: sentBytes, whole: sizeBytes })}</Text>
      </View>
    </Framed>
  )
}

function Times ({ lastRunAt, timeLeftMs }) {
  const now = useDevice().clock.now()
  const lastRun = lastRunAt !== null && backupStrings.lastRun(formatDateTime({ date: lastRunAt, now }))
  const timeLeft = timeLeftMs !== null && backupStrings.timeLeft(timeLeftMs)

  return (
    <View style={[styles.line, styles.wrapping]}>
      {lastRun && <Text variant='caption' tone='secondary'>{lastRun}</Text>}
      {timeLeft && <Text variant='caption' tone='secondary'>{timeLeft}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: space.md },
  wrapping: { flexWrap: 'wrap' },
  name: { flex: 1 }
})
