// Everything an owner can see of one public link and do with it.

import { useState } from 'react'

import { common } from '#strings/common.js'
import { linkStrings } from '#strings/links.js'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { ListRow } from '#views/components/list-row.jsx'
import { Notice } from '#views/components/notice.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useOnline } from '#views/hooks/use-online.js'

import { ExpiryRow } from './expiry-row.jsx'
import { LinkAddress } from './link-address.jsx'
import { useSaveLink } from './use-save-link.js'

export function LinkDetails ({ link, onDisabled }) {
  const { start: save, busy } = useSaveLink(link.fileId)

  if (link.status === 'failed') {
    const retry = { label: common.retry, busy, onPress: () => save(link.expiresAt) }

    return (
      <>
        <Notice icon='alert-circle-outline' tone='error' text={linkStrings.failedHint} action={retry} />
        <DisableRow link={link} onDisabled={onDisabled} />
      </>
    )
  }

  const caption = link.status === 'preparing' ? linkStrings.preparingHint : linkStrings.views(link.views)

  return (
    <>
      <LinkAddress url={link.url} caption={caption} />
      <ExpiryRow expiresAt={link.expiresAt} busy={busy} onChange={save} />
      <DisableRow link={link} onDisabled={onDisabled} />
    </>
  )
}

function DisableRow ({ link, onDisabled }) {
  const { api } = useAccount()
  const online = useOnline()
  const [asking, setAsking] = useState(false)
  const disable = useAction({
    run: () => api.links.disable(link),
    stale: [['links']],
    done: linkStrings.disabled,
    onDone: onDisabled
  })

  return (
    <>
      <ListRow
        icon='link-variant-off'
        tone='error'
        title={linkStrings.disable}
        divider={false}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          danger
          title={linkStrings.disableTitle}
          message={linkStrings.disableMessage}
          confirmLabel={linkStrings.disableConfirm}
          busy={disable.busy}
          onConfirm={disable.start}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
