// A PDF or a text file. The web view stays covered until the document is drawn in it.

import { StyleSheet, View } from 'react-native'

import { formatSizeOf } from '#strings/format.js'
import { viewerStrings } from '#strings/viewer.js'
import { colors, space } from '#styles/tokens.js'
import { ErrorState } from '#views/components/error-state.jsx'
import { ProgressBar } from '#views/components/progress-bar.jsx'
import { Text } from '#views/components/text.jsx'
import { useDevice } from '#views/hooks/use-core.js'
import { useOnline } from '#views/hooks/use-online.js'

import { NotKept } from './not-shown.jsx'
import { PdfPasswordForm } from './pdf-password-form.jsx'
import { StageLabel } from './stage-label.jsx'
import { useDocument } from './use-document.js'

export function DocumentView ({ file, whenUnreadable }) {
  const { WebView } = useDevice()
  const online = useOnline()
  const document = useDocument(file)
  const { step, page } = document

  if (step === 'unreadable') return whenUnreadable

  return (
    <View style={styles.fill}>
      <WebView {...document.webViewProps} accessibilityLabel={file.name} style={styles.fill} />
      {step === 'shown' && page && <StageLabel text={viewerStrings.pageOf(page)} />}
      {step !== 'shown' && (
        <View style={[StyleSheet.absoluteFill, styles.fill]}>
          {step === 'opening' && <Opening part={document.receivedBytes} whole={file.sizeBytes} />}
          {step === 'needsPassword' && (
            <PdfPasswordForm wasWrong={document.wasWrong} onSubmit={document.tryPassword} />
          )}
          {step === 'failed' && online && <ErrorState error={document.error} onRetry={document.retry} />}
          {step === 'failed' && !online && <NotKept />}
        </View>
      )}
    </View>
  )
}

function Opening ({ part, whole }) {
  return (
    <View style={styles.opening}>
      <Text tone='secondary' align='center'>{viewerStrings.opening}</Text>
      {part > 0 && (
        <>
          <ProgressBar fraction={part / whole} label={viewerStrings.opening} />
          <Text variant='caption' tone='secondary' align='center'>{formatSizeOf({ part, whole })}</Text>
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.surface },
  opening: { flex: 1, justifyContent: 'center', gap: space.sm, paddingHorizontal: 2 * space.xl }
})
