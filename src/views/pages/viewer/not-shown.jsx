// Stands in for a file that the Viewer cannot show: why not, a Download button, and its details.

import { ScrollView, StyleSheet } from 'react-native'

import { common } from '#strings/common.js'
import { viewerStrings } from '#strings/viewer.js'
import { Button } from '#views/components/button.jsx'
import { itemIcon } from '#views/components/content/item-icon.js'
import { EmptyState } from '#views/components/empty-state.jsx'

import { FileFacts } from './file-facts.jsx'

export function NotShown ({ file, reason, onDownload, onRetry }) {
  const hint = onRetry ? viewerStrings.retryOrDownloadHint : viewerStrings.downloadHint

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon={itemIcon(file)} title={reason} hint={file.sizeBytes > 0 && hint}>
        <Button label={common.download} onPress={onDownload} />
        {onRetry && <Button kind='secondary' label={common.retry} onPress={onRetry} />}
      </EmptyState>
      <FileFacts file={file} />
    </ScrollView>
  )
}

export function NotKept () {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon='wifi-off' title={viewerStrings.notKept} hint={viewerStrings.notKeptHint} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 }
})
