// Says, for as long as it is so, that the phone has no connection or the server does not answer.

import { notifyManager } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { watchSilence } from '#core/connection/watch-silence.js'
import { common } from '#strings/common.js'
import { connectionStrings } from '#strings/connection.js'
import { colors, sizes, space } from '#styles/tokens.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useFailedRefresh } from '#views/hooks/use-failed-refresh.js'
import { useOnline } from '#views/hooks/use-online.js'

import { Button } from './button.jsx'
import { Icon } from './icon.jsx'
import { Framed, Text } from './text.jsx'

export function ConnectionBanner () {
  const online = useOnline()
  const isSilent = useServerIsSilent()
  const { failed, retry } = useFailedRefresh()

  if (!online) return <Banner icon='wifi-off' text={connectionStrings.offline} />
  if (isSilent) return <Banner icon='timer-sand' text={connectionStrings.slow} />
  if (!failed) return null

  return (
    <Banner icon='cloud-off-outline' text={connectionStrings.stale}>
      <Button kind='accentText' label={common.retry} busy={retry.busy} onPress={retry.start} />
    </Banner>
  )
}

function useServerIsSilent () {
  const account = useAccount()
  const [isSilent, setIsSilent] = useState(false)

  useEffect(() => watchSilence(account, notifyManager.batchCalls(setIsSilent)), [account])

  return isSilent
}

function Banner ({ icon, text, children }) {
  return (
    <Framed value>
      <View style={styles.banner}>
        <Icon name={icon} size={sizes.smallIcon} tone='text' />
        <Text role='alert' variant='caption' style={styles.text}>{text}</Text>
        {children}
      </View>
    </Framed>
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
