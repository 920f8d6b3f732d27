// The frame of every page: its title bar, the connection banner, and room for the system's bars.

import { createContext, useContext } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { common } from '#strings/common.js'
import { colors, sizes, space } from '#styles/tokens.js'
import { ConnectionBanner } from '#views/components/connection-banner.jsx'
import { FormScroll } from '#views/components/form-scroll.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { Framed, Text } from '#views/components/text.jsx'
import { useGoBack } from '#views/hooks/use-go-back.js'

// True for a page with the tab bar below it. That bar then leaves the room for the home bar.
export const AboveTabs = createContext(false)

/** `back` is true for the usual back arrow, or what the arrow should do in its place. */
export function Page ({ title, back, actions, scroll, footer, children }) {
  const insets = useSafeAreaInsets()
  const aboveTabs = useContext(AboveTabs)

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: aboveTabs ? 0 : insets.bottom }]}>
      <TitleBar title={title} back={back} actions={actions} />
      <ConnectionBanner />
      {scroll
        ? <FormScroll contentContainerStyle={styles.scrolled}>{children}</FormScroll>
        : <View style={styles.body}>{children}</View>}
      {footer}
    </View>
  )
}

function TitleBar ({ title, back, actions }) {
  const goBack = useGoBack()

  return (
    <Framed value>
      <View style={styles.bar}>
        {back && <IconButton icon='back' label={common.back} onPress={back === true ? goBack : back} />}
        <Text role='heading' variant='title' numberOfLines={1} style={[styles.title, !back && styles.first]}>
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
