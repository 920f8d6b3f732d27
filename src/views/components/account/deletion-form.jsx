// Confirms a deletion with a fresh code, mailed to the account's own address.

import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'

import { confirmationStrings } from '#strings/account.js'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { Text } from '#views/components/text.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useCore } from '#views/hooks/use-core.js'
import { useMe } from '#views/hooks/use-me.js'

import { CodeForm } from './code-form.jsx'

/** `subjectId` is the id of what is deleted. The other props are handed on to `CodeForm`. */
export function DeletionForm ({ subjectId, onDone, ...codeFormProps }) {
  const { session } = useCore()
  const { email } = useMe()
  const [request, setRequest] = useCodeRequest(subjectId)
  const mailCode = useAction({ run: () => session.requestCode(email), onDone: setRequest })

  function finish () {
    setRequest(null)
    onDone?.()
  }

  if (!request) {
    return (
      <Form>
        <Button kind='secondary' label={confirmationStrings.send} busy={mailCode.busy} onPress={mailCode.start} />
        <Text variant='caption' tone='secondary' align='center'>{confirmationStrings.willSend(email)}</Text>
      </Form>
    )
  }

  return (
    <CodeForm
      {...codeFormProps}
      danger
      email={email}
      requestId={request.requestId}
      label={confirmationStrings.code}
      onResent={setRequest}
      onDone={finish}
    />
  )
}

// The app lock takes this form down if the mail takes over a minute to fetch. The query cache
// holds the request for a few minutes more, so the code is still good after the unlock.
function useCodeRequest (subjectId) {
  const queryClient = useQueryClient()
  const queryKey = ['codeRequest', subjectId]
  const { data } = useQuery({ queryKey, queryFn: skipToken, meta: { persist: false } })

  return [data, (request) => queryClient.setQueryData(queryKey, request)]
}
