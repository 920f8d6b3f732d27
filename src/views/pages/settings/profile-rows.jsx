// The person's name, which they can change, and the ID that they give to others.

import { MAX_DISPLAY_NAME_LENGTH } from '@khizana/common/limits.js'
import { characterCount } from '@khizana/common/text.js'
import { useState } from 'react'

import { common } from '#strings/common.js'
import { isolate, isolateLtr } from '#strings/format.js'
import { settingsStrings } from '#strings/settings.js'
import { Avatar } from '#views/components/avatar.jsx'
import { FieldSheet } from '#views/components/field-sheet.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { Icon } from '#views/components/icon.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { QrSheet } from '#views/components/qr/qr-sheet.jsx'
import { useCopy } from '#views/hooks/use-copy.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useMe } from '#views/hooks/use-me.js'

export function ProfileRows () {
  const { profile } = useAccount()
  const { displayName, email, publicId } = useMe()
  const copy = useCopy()
  const [open, setOpen] = useState(null)
  const close = () => setOpen(null)

  return (
    <>
      <ListRow
        title={isolate(displayName)}
        detail={isolateLtr(email)}
        label={settingsStrings.editName}
        accessibilityHint={displayName}
        start={<Avatar name={displayName} />}
        mark={<Icon name='pencil-outline' />}
        onPress={() => setOpen('name')}
      />
      <ListRow
        title={isolateLtr(publicId)}
        detail={settingsStrings.idHint}
        end={
          <>
            <IconButton icon='qrcode' label={settingsStrings.showIdCode} onPress={() => setOpen('code')} />
            <IconButton icon='content-copy' label={settingsStrings.copyId} onPress={() => copy(publicId)} />
          </>
        }
      />

      {open === 'code' && <QrSheet title={settingsStrings.yourId} text={publicId} onClose={close} />}
      {open === 'name' && (
        <FieldSheet
          title={settingsStrings.editName}
          label={settingsStrings.name}
          submitLabel={common.save}
          initialText={displayName}
          selectedLength={displayName.length}
          problemWith={problemWithName}
          run={(name) => profile.update({ displayName: name })}
          onClose={close}
        />
      )}
    </>
  )
}

function problemWithName (name) {
  if (name === '') return settingsStrings.nameMissing

  return characterCount(name) > MAX_DISPLAY_NAME_LENGTH && settingsStrings.nameTooLong
}
