// A page's frame while items are selected: their count, and what can be done to all of them at once.

import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { filesStrings } from '#strings/files.js'
import { actionStrings } from '#strings/item-actions.js'
import { colors, sizes, space } from '#styles/tokens.js'
import { Button } from '#views/components/button.jsx'
import { useOnline } from '#views/hooks/use-online.js'

import { DeleteItems } from './delete-items.jsx'
import { KeepItems } from './keep-items.jsx'
import { MoveItems } from './move-items.jsx'

const ACTIONS = [
  { name: 'move', kind: 'text', Flow: MoveItems, allows: (item) => item.can.own },
  { name: 'keep', kind: 'text', Flow: KeepItems, allows: (item) => !item.underLock },
  { name: 'delete', kind: 'dangerText', Flow: DeleteItems, allows: (item) => item.can.delete }
]

export function hasSelectionActions (item) {
  return ACTIONS.some(({ allows }) => allows(item))
}

/** Gives Page's props for what `useSelection` gives. */
export function selectionFrame ({ items, clear }) {
  return {
    title: filesStrings.selected(items.size),
    back: clear,
    footer: <SelectionBar items={[...items.values()]} onDone={clear} />
  }
}

function SelectionBar ({ items, onDone }) {
  const online = useOnline()
  const [chosen, setChosen] = useState(null)
  const didSome = useRef(false)

  // The selection outlives a flow that was cancelled or wholly failed, so it can be tried again.
  function close () {
    setChosen(null)
    if (didSome.current) onDone()
  }

  return (
    <View style={styles.bar}>
      {ACTIONS.filter(({ allows }) => items.every(allows)).map((action) => (
        <Button
          key={action.name}
          kind={action.kind}
          label={actionStrings[action.name]}
          disabled={!online || chosen !== null}
          onPress={() => setChosen(action)}
          style={styles.action}
        />
      ))}
      {chosen && <chosen.Flow items={items} onDone={() => { didSome.current = true }} onClose={close} />}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    padding: space.xs,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.hairline,
    backgroundColor: colors.raised
  },
  action: { flexGrow: 1, flexShrink: 1 }
})
