// Stands in a page where a locked folder's contents would be.

import { StyleSheet, View } from 'react-native'

import { folderLockStrings } from '#strings/folder-locks.js'
import { space } from '#styles/tokens.js'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { useGoBack } from '#views/hooks/use-go-back.js'
import { useInFront } from '#views/hooks/use-in-front.js'

import { UnlockForm } from './unlock-form.jsx'

/** Deleting the folder over a forgotten password leaves the page, unless there is an `onDeleted`. */
export function UnlockPrompt ({ folderId, onDeleted }) {
  const goBack = useGoBack()
  const inFront = useInFront()

  return (
    <View style={styles.prompt}>
      <View style={styles.heading}>
        <Icon name='lock' tone='accent' />
        <Text role='heading' variant='heading'>{folderLockStrings.unlockTitle}</Text>
      </View>
      <UnlockForm key={folderId} folderId={folderId} autoFocus={inFront} onDeleted={onDeleted ?? goBack} />
    </View>
  )
}

const styles = StyleSheet.create({
  prompt: { paddingTop: space.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md }
})
