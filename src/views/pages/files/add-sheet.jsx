// The ways to add to a folder: media from the gallery, documents from the picker, or a subfolder.

import { useNavigate } from 'react-router-native'

import { filesStrings } from '#strings/files.js'
import { nameStrings } from '#strings/item-actions.js'
import { MenuRow } from '#views/components/menu-row.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'

export function AddSheet ({ folderId, onNewFolder, onClose }) {
  const { uploads } = useAccount()
  const navigate = useNavigate()
  const picking = useAction({ run: uploads.pickDocuments })

  function pickMedia () {
    onClose()
    navigate(`/pick-media/${folderId}`)
  }

  function pickDocuments () {
    picking.start({ folderId })
    onClose()
  }

  return (
    <Sheet title={filesStrings.add} onClose={onClose}>
      <MenuRow icon='image-multiple-outline' title={filesStrings.uploadMedia} onPress={pickMedia} />
      <MenuRow icon='file-upload-outline' title={filesStrings.uploadDocuments} onPress={pickDocuments} />
      <MenuRow icon='folder-plus-outline' title={nameStrings.newFolder} onPress={onNewFolder} />
    </Sheet>
  )
}
