// Says, for as long as it is so, that the phone has no connection or the server does not answer.

import { StyleSheet, View } from 'react-native'

import { common } from '#strings/common.js'
import { colors, sizes, space } from '#styles/tokens.js'
import { useFailedRefresh } from '#views/hooks/use-failed-refresh.js'
import { useOnline } from '#views/hooks/use-online.js'

import { Button } from './button.jsx'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

export function ConnectionBanner () {
  const online = useOnline()
  const { failed, retry } = useFailedRefresh()

  if (!online) return <Banner icon='wifi-off' text={common.offlineBanner} />
  if (!failed) return null

  return (
    <Banner icon='cloud-off-outline' text={common.staleBanner}>
      <Button kind='accentText' label={common.retry} busy={retry.busy} onPress={retry.start} />
    </Banner>
  )
}

function Banner ({ icon, text, children }) {
  return (
    <View style={styles.banner}>
      <Icon name={icon} size={sizes.smallIcon} tone='text' />
      <Text role='alert' variant='caption' style={styles.text}>{text}</Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    paddingEnd: space.sm,
    backgroundColor: colors.hairline
  },
  text: { flex: 1, paddingVertical: space.xs }
})
