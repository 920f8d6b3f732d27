// Downloads a folder, or the whole account, as one zip. It says first what the zip will leave out.

import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { ROOT_ID } from '#core/files/root-id.js'
import { archivePlanQuery } from '#core/outbox/queries.js'
import { archiveStrings, filesAndSize } from '#strings/archive.js'
import { ListRow } from '#views/components/list-row.jsx'
import { UnlockSheet } from '#views/components/locks/unlock-sheet.jsx'
import { Notice } from '#views/components/notice.jsx'
import { QueryState } from '#views/components/query-state.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useAccount } from '#views/hooks/use-core.js'

import { HandOutChoices } from './hand-out-choices.jsx'
import { useHandOut } from './use-hand-out.js'

export function ArchiveSheet ({ folder, onClose }) {
  const { api, outbox } = useAccount()
  const [lockId, setLockId] = useState(null)
  const query = useQuery(archivePlanQuery({ api, folderId: folder.id }))
  const handOut = useHandOut({ prepare, onClose })

  const plan = query.data
  const isAll = folder.id === ROOT_ID

  function prepare (transfer) {
    const title = isAll ? archiveStrings.nameOfAll : folder.name

    return outbox.prepareArchive({ folderId: folder.id, title, sizeBytes: plan.sizeBytes, ...transfer })
  }

  function onUnlocked () {
    handOut.discard()
    setLockId(null)
  }

  if (query.error?.code === 'folder_locked') {
    return <UnlockSheet folderId={query.error.folderId} onClose={onClose} />
  }
  if (lockId) {
    return <UnlockSheet folderId={lockId} onUnlocked={onUnlocked} onClose={() => setLockId(null)} />
  }

  return (
    <Sheet
      title={isAll ? archiveStrings.titleOfAll : archiveStrings.titleOf(folder.name)}
      onClose={handOut.dismiss}
    >
      {plan ? <Plan plan={plan} handOut={handOut} onUnlock={setLockId} /> : <NoPlan query={query} />}
    </Sheet>
  )
}

function NoPlan ({ query }) {
  if (query.error?.reason !== 'tooManyItems') return <QueryState query={query} />

  return <Notice icon='alert-circle-outline' tone='error' text={archiveStrings.tooManyItems} />
}

function Plan ({ plan, handOut, onUnlock }) {
  const { fileCount, sizeBytes, lockedFolders, damagedFiles } = plan
  const mayUnlock = handOut.step === 'choosing'

  return (
    <>
      {fileCount > 0
        ? <ListRow icon='folder-zip-outline' title={archiveStrings.summary} detail={filesAndSize(plan)} />
        : <Notice text={archiveStrings.nothing} />}
      {damagedFiles.length > 0 && (
        <Notice icon='alert-circle-outline' tone='error' text={archiveStrings.damagedLeftOut(damagedFiles)} />
      )}
      {lockedFolders.length > 0 && <Notice icon='lock-outline' text={archiveStrings.lockedLeftOut(lockedFolders)} />}
      {mayUnlock && lockedFolders.map(({ id, name }) => (
        <ListRow
          key={id}
          chevron
          icon='lock-open-variant-outline'
          title={archiveStrings.unlock(name)}
          onPress={() => onUnlock(id)}
        />
      ))}
      {fileCount > 0 && <HandOutChoices handOut={handOut} destinations={['files', 'app']} sizeBytes={sizeBytes} />}
    </>
  )
}
