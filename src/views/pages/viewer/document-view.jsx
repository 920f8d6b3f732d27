// A PDF or a text file. The web view stays covered until the document is drawn in it.

import { StyleSheet, View } from 'react-native'

import { viewerStrings } from '#strings/viewer.js'
import { colors, space } from '#styles/tokens.js'
import { DownloadProgress } from '#views/components/content/download-progress.jsx'
import { ErrorState } from '#views/components/error-state.jsx'
import { FormScroll } from '#views/components/form-scroll.jsx'
import { LoadingState } from '#views/components/loading-state.jsx'
import { useDevice } from '#views/hooks/use-core.js'
import { useOnline } from '#views/hooks/use-online.js'

import { NotKept, NotShown } from './not-shown.jsx'
import { PdfPasswordForm } from './pdf-password-form.jsx'
import { StageLabel } from './stage-label.jsx'
import { useDocument } from './use-document.js'

export function DocumentView ({ file, onDownload }) {
  const { WebView } = useDevice()
  const document = useDocument(file)
  const { step, page, retry } = document

  if (step === 'unreadable') {
    return <NotShown file={file} reason={viewerStrings.unreadable} onDownload={onDownload} onRetry={retry} />
  }

  return (
    <View style={styles.fill}>
      <WebView {...document.webViewProps} accessibilityLabel={file.name} style={styles.fill} />
      {step === 'shown' && page && <StageLabel text={viewerStrings.pageOf(page)} />}
      {step !== 'shown' && (
        <FormScroll style={[StyleSheet.absoluteFill, styles.fill]} contentContainerStyle={styles.cover}>
          <Cover file={file} document={document} />
        </FormScroll>
      )}
    </View>
  )
}

function Cover ({ file, document }) {
  const online = useOnline()
  const { step, receivedBytes, wasWrong, tryPassword, error, retry } = document

  if (step === 'needsPassword') return <PdfPasswordForm wasWrong={wasWrong} onSubmit={tryPassword} />
  if (step === 'failed') return online ? <ErrorState error={error} onRetry={retry} /> : <NotKept />
  if (receivedBytes === 0) return <LoadingState />

  return (
    <View style={styles.progress}>
      <DownloadProgress label={viewerStrings.opening} part={receivedBytes} whole={file.sizeBytes} />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.surface },
  cover: { flexGrow: 1 },
  progress: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xl }
})
