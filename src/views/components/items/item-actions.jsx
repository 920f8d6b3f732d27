// An item's menu and whatever it leads to. It is shown for as long as it is mounted.

import { useState } from 'react'

import { keepStrings } from '#strings/item-actions.js'
import { ArchiveSheet } from '#views/components/content/archive-sheet.jsx'
import { ExportSheet } from '#views/components/content/export-sheet.jsx'
import { LinkSheet } from '#views/components/links/link-sheet.jsx'
import { FolderPasswordSheet } from '#views/components/locks/folder-password-sheet.jsx'
import { ShareSheet } from '#views/components/sharing/share-sheet.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'

import { DeleteItems } from './delete-items.jsx'
import { ItemMenu } from './item-menu.jsx'
import { KeepItems } from './keep-items.jsx'
import { MoveItems } from './move-items.jsx'
import { RenameSheet } from './name-sheets.jsx'

/** The menu offers Select only where there is an `onSelect`. Children are further rows for it. */
export function ItemActions ({ item, onSelect, onDeleted, onUndone, onClose, children }) {
  const { offline } = useAccount()
  const [chosen, setChosen] = useState(null)
  const stopKeeping = useAction({ run: offline.remove, done: keepStrings.removed(item), onDone: onClose })

  function choose (action) {
    if (action === 'stopKeeping') return stopKeeping.start(item)
    if (action !== 'select') return setChosen(action)

    onClose()
    onSelect(item)
  }

  switch (chosen) {
    case 'share': return <ShareSheet item={item} onClose={onClose} />
    case 'makeLink': return <LinkSheet file={item} onClose={onClose} />
    case 'keep': return <KeepItems items={[item]} onClose={onClose} />
    case 'export': return <ExportSheet file={item} onClose={onClose} />
    case 'archive': return <ArchiveSheet folder={item} onClose={onClose} />
    case 'rename': return <RenameSheet item={item} onClose={onClose} />
    case 'move': return <MoveItems items={[item]} onClose={onClose} />
    case 'setPassword':
    case 'managePassword': return <FolderPasswordSheet folder={item} onClose={onClose} />
    case 'delete':
      return <DeleteItems items={[item]} onDone={onDeleted} onUndone={onUndone} onClose={onClose} />
    default:
      return (
        <ItemMenu item={item} selectable={Boolean(onSelect)} onChoose={choose} onClose={onClose}>
          {children}
        </ItemMenu>
      )
  }
}
