// The frame of the pages that show the tab bar, with any upload's progress just above it.

import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Outlet, useNavigate } from 'react-router-native'

import { colors, sizes, space } from '#styles/tokens.js'
import { FRAMED_TEXT_SCALE } from '#styles/type.js'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { TransferStrip } from '#views/components/uploads/transfer-strip.jsx'
import { useKeyboardShown } from '#views/hooks/use-keyboard-shown.js'
import { TABS } from '#views/navigation/tabs.js'
import { usePageStack } from '#views/navigation/use-page-stack.js'

import { AboveTabs } from './page.jsx'

export function Tabbed () {
  // The bars would ride on top of the keyboard, and take the room that its field needs.
  const typing = useKeyboardShown()

  return (
    <>
      <AboveTabs value>
        <Outlet />
      </AboveTabs>
      {!typing && <TransferStrip />}
      {!typing && <TabBar />}
    </>
  )
}

function TabBar () {
  const navigate = useNavigate()
  const insets = useSafeAreaInsets()
  const [currentTab] = usePageStack()

  return (
    <View role='tablist' style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ path, label, icon }) => {
        const selected = path === currentTab.location.pathname
        const tone = selected ? 'accent' : 'secondary'

        return (
          <Touchable
            key={path}
            role='tab'
            label={label}
            aria-selected={selected}
            onPress={() => navigate(path)}
            style={styles.tab}
          >
            <Icon name={icon} tone={tone} />
            <Text variant='caption' tone={tone} strong={selected} maxFontSizeMultiplier={FRAMED_TEXT_SCALE}>
              {label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: sizes.hairline, borderTopColor: colors.hairline },
  tab: { flex: 1, alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs }
})
