// The sheet that lists what can be done to an item. What the person has no right to is left out,
// and what needs the server is disabled offline.

import { mediaKind } from '@khizana/common/media-kind.js'
import { useSelector } from 'react-redux'

import { selectIsKept } from '#core/offline/slice.js'
import { isolate } from '#strings/format.js'
import { actionStrings } from '#strings/item-actions.js'
import { MenuRow } from '#views/components/menu-row.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useOnline } from '#views/hooks/use-online.js'

import { hasSelectionActions } from './selection-frame.jsx'

export function ItemMenu ({ item, selectable, onChoose, onClose, children }) {
  const online = useOnline()
  const kept = useSelector((state) => selectIsKept(state, item.id))

  return (
    <Sheet title={isolate(item.name)} onClose={onClose}>
      {actionsFor({ item, kept, selectable }).map(({ name, icon, tone, worksOffline }) => (
        <MenuRow
          key={name}
          title={actionStrings[name]}
          icon={icon}
          tone={tone}
          disabled={!online && !worksOffline}
          onPress={() => onChoose(name)}
        />
      ))}
      {children}
    </Sheet>
  )
}

function actionsFor ({ item, kept, selectable }) {
  const { can, locked, underLock } = item
  const isFolder = item.type === 'folder'
  const isMedia = !isFolder && mediaKind(item.mime) !== null

  return [
    { name: 'share', icon: 'account-plus-outline', offered: can.reshare },
    { name: 'makeLink', icon: 'link-variant', offered: can.own && isMedia && !underLock },
    { name: 'keep', icon: 'cellphone-arrow-down', offered: !kept && !locked && !underLock },
    { name: 'stopKeeping', icon: 'cellphone-remove', offered: kept, worksOffline: true },
    { name: 'export', icon: 'tray-arrow-down', offered: !isFolder, worksOffline: true },
    { name: 'archive', icon: 'folder-zip-outline', offered: isFolder },
    { name: 'rename', icon: 'pencil-outline', offered: can.rename },
    { name: 'move', icon: 'folder-arrow-left-outline', offered: can.own },
    { name: 'setPassword', icon: 'lock-outline', offered: can.own && isFolder && !locked },
    { name: 'managePassword', icon: 'lock-outline', offered: can.own && locked },
    { name: 'select', icon: 'checkbox-multiple-marked-outline', offered: selectable && hasSelectionActions(item) },
    { name: 'delete', icon: 'trash-can-outline', tone: 'error', offered: can.delete }
  ].filter((action) => action.offered)
}
