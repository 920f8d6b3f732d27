// The two sheets that take an item's name: for a new folder, and for renaming.

import { nameProblem, splitExtension } from '@khizana/common/names.js'

import { TREE_KEYS } from '#core/files/queries.js'
import { common } from '#strings/common.js'
import { actionStrings, nameStrings } from '#strings/item-actions.js'
import { FieldSheet } from '#views/components/field-sheet.jsx'
import { useAccount } from '#views/hooks/use-core.js'

export function NewFolderSheet ({ parentId, onMade, onClose }) {
  const { api } = useAccount()

  return (
    <FieldSheet
      title={nameStrings.newFolder}
      label={nameStrings.label.folder}
      submitLabel={nameStrings.create}
      problemWith={(name) => problemText({ name, type: 'folder' })}
      run={(name) => api.files.createFolder({ name, parentId })}
      stale={[['items', parentId]]}
      onDone={onMade}
      onClose={onClose}
    />
  )
}

export function RenameSheet ({ item, onClose }) {
  const { api } = useAccount()

  return (
    <FieldSheet
      title={actionStrings.rename}
      label={nameStrings.label[item.type]}
      submitLabel={common.save}
      initialText={item.name}
      selectedLength={item.type === 'file' ? splitExtension(item.name).stem.length : item.name.length}
      problemWith={(name) => problemText({ name, type: item.type })}
      run={(name) => api.files.rename({ item, name })}
      stale={TREE_KEYS}
      onClose={onClose}
    />
  )
}

function problemText ({ name, type }) {
  const problem = nameProblem({ name, type })

  return problem && nameStrings.problems[problem.reason](problem)
}
