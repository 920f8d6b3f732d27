// The breadcrumb of a folder, with controls for its list at the end. There is room for the folder
// and its parent, and those further up are listed in a sheet.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ROOT_ID } from '#core/files/root-id.js'
import { filesStrings } from '#strings/files.js'
import { isolate } from '#strings/format.js'
import { colors, sizes, space } from '#styles/tokens.js'
import { Icon } from '#views/components/icon.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { Framed, Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'

const TOP_CRUMB = { id: ROOT_ID, name: filesStrings.myFiles }

export function FolderBar ({ folder, onOpen, children }) {
  return (
    <View style={styles.bar}>
      <Framed value>
        <View style={styles.crumbs}>
          {folder && <Crumbs folder={folder} onOpen={onOpen} />}
        </View>
        {children}
      </Framed>
    </View>
  )
}

function Crumbs ({ folder, onOpen }) {
  const [listing, setListing] = useState(false)
  const crumbs = folder.can.own ? [TOP_CRUMB, ...folder.path] : folder.path
  const parent = crumbs.at(-2)

  function open (crumb) {
    setListing(false)
    onOpen(crumb)
  }

  return (
    <>
      {crumbs.length > 2 && (
        <Crumb name='…' label={filesStrings.foldersAbove} onPress={() => setListing(true)} />
      )}
      {parent && <Crumb name={parent.name} onPress={() => open(parent)} style={styles.parent} />}
      <Text variant='label' numberOfLines={1} style={styles.name}>{isolate(crumbs.at(-1).name)}</Text>

      {listing && (
        <Sheet title={filesStrings.foldersAbove} onClose={() => setListing(false)}>
          {crumbs.slice(0, -1).map((crumb) => (
            <ListRow key={crumb.id} icon='folder' title={isolate(crumb.name)} onPress={() => open(crumb)} />
          ))}
        </Sheet>
      )}
    </>
  )
}

function Crumb ({ name, label = name, onPress, style }) {
  return (
    <Touchable role='link' label={label} onPress={onPress} style={[styles.crumb, style]}>
      <Text variant='label' tone='secondary' numberOfLines={1} style={styles.name}>{isolate(name)}</Text>
      <Icon name='forward' size={sizes.smallIcon} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.md,
    paddingEnd: space.xs,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.hairline
  },
  crumbs: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  crumb: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs
  },
  // When both names are long, the parent's gives way first.
  parent: { minWidth: sizes.row, flexShrink: 100 },
  name: { flexShrink: 1 }
})
