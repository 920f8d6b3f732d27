// The frame of every page: its title bar, the connection banner, and room for the system's bars.

import { createContext, useContext, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { common } from '#strings/common.js'
import { colors, sizes, space } from '#styles/tokens.js'
import { ConnectionBanner } from '#views/components/connection-banner.jsx'
import { DiscardDialog } from '#views/components/discard-dialog.jsx'
import { FormScroll } from '#views/components/form-scroll.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { Framed, Text } from '#views/components/text.jsx'
import { useBackPress } from '#views/hooks/use-back-press.js'
import { useGoBack } from '#views/hooks/use-go-back.js'

// True for a page with the tab bar below it. That bar then leaves the room for the home bar.
export const AboveTabs = createContext(false)

/**
 * `back` is true for the usual back arrow, or what the arrow should do in its place. `guarded` says
 * that the page holds typed text, so that going back asks first.
 */
export function Page ({ title, back, guarded, actions, scroll, footer, children }) {
  const insets = useSafeAreaInsets()
  const aboveTabs = useContext(AboveTabs)
  const goBack = useGoBack()
  const [asking, setAsking] = useState(false)

  const leave = back === true ? goBack : back
  const ask = () => setAsking(true)
  useBackPress(ask, Boolean(guarded))

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: aboveTabs ? 0 : insets.bottom }]}>
      <TitleBar title={title} onBack={guarded ? ask : leave} actions={actions} />
      <ConnectionBanner />
      {scroll
        ? <FormScroll contentContainerStyle={styles.scrolled}>{children}</FormScroll>
        : <View style={styles.body}>{children}</View>}
      {footer}
      {asking && <DiscardDialog onDiscard={leave} onClose={() => setAsking(false)} />}
    </View>
  )
}

function TitleBar ({ title, onBack, actions }) {
  return (
    <Framed value>
      <View style={styles.bar}>
        {onBack && <IconButton icon='back' label={common.back} onPress={onBack} />}
        <Text role='heading' variant='title' numberOfLines={1} style={[styles.title, !onBack && styles.first]}>
          {title}
        </Text>
        {actions}
      </View>
    </Framed>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
  bar: {
    minHeight: sizes.touch + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs
  },
  title: { flex: 1, marginStart: space.xs, marginEnd: space.xs },
  first: { marginStart: space.md - space.xs },
  body: { flex: 1 },
  scrolled: { flexGrow: 1, paddingBottom: space.md }
})
