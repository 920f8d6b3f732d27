// A file's public link. Opening the sheet publishes nothing: that takes a press of its button.

import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { linkOfFileQuery } from '#core/links/queries.js'
import { linkStrings } from '#strings/links.js'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { QueryState } from '#views/components/query-state.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { Text } from '#views/components/text.jsx'
import { useAccount } from '#views/hooks/use-core.js'

import { ExpiryRow } from './expiry-row.jsx'
import { LinkDetails } from './link-details.jsx'
import { useSaveLink } from './use-save-link.js'

export function LinkSheet ({ file, onClose }) {
  return (
    <Sheet title={linkStrings.title(file.name)} onClose={onClose}>
      <LinkOfFile fileId={file.id} onDisabled={onClose} />
    </Sheet>
  )
}

function LinkOfFile ({ fileId, onDisabled }) {
  const { api } = useAccount()
  const query = useQuery(linkOfFileQuery({ api, fileId }))
  if (!query.data) return <QueryState query={query} />

  const [link] = query.data.items
  return link ? <LinkDetails link={link} onDisabled={onDisabled} /> : <NewLink fileId={fileId} />
}

function NewLink ({ fileId }) {
  const [expiresAt, setExpiresAt] = useState(null)
  const save = useSaveLink(fileId)

  return (
    <>
      <Form>
        <Text>{linkStrings.whoCanSee}</Text>
        <Text variant='label' tone='secondary'>{linkStrings.whatIsRemoved}</Text>
      </Form>
      <ExpiryRow expiresAt={expiresAt} onChange={setExpiresAt} />
      <Form>
        <Button label={linkStrings.create} busy={save.busy} onPress={() => save.start(expiresAt)} />
      </Form>
    </>
  )
}
