// Turns a web address into a short link.

import { tidyWebAddress, webAddressProblem } from '@khizana/common/web-address.js'
import { useState } from 'react'
import { Keyboard } from 'react-native'

import { shortenStrings } from '#strings/tools.js'
import { Button } from '#views/components/button.jsx'
import { Field } from '#views/components/field.jsx'
import { Form } from '#views/components/form.jsx'
import { LinkAddress } from '#views/components/links/link-address.jsx'
import { SectionTitle } from '#views/components/section-title.jsx'
import { useAccount } from '#views/hooks/use-core.js'
import { useFieldForm } from '#views/hooks/use-field-form.js'
import { Page } from '#views/layouts/page.jsx'

export function ShortenPage () {
  const { api } = useAccount()
  const [shortened, setShortened] = useState(null)

  const { fieldProps, submit, busy, changed } = useFieldForm({
    tidy: tidyWebAddress,
    problemWith: (address) => shortenStrings.problems[webAddressProblem(address)],
    run: (address) => api.links.shorten({ url: address }),
    onDone (link, address) {
      Keyboard.dismiss()
      setShortened({ address, url: link.url })
    }
  })

  // A link left showing under another address would be copied by mistake.
  const isCurrent = shortened?.address === tidyWebAddress(fieldProps.value)

  return (
    <Page title={shortenStrings.title} back scroll guarded={changed && !isCurrent}>
      <Form>
        <Field
          {...fieldProps}
          ltr
          autoFocus
          selectTextOnFocus
          label={shortenStrings.field}
          placeholder='https://'
          inputMode='url'
          enterKeyHint='go'
        />
        {!isCurrent && <Button label={shortenStrings.submit} busy={busy} onPress={submit} />}
      </Form>
      {isCurrent && (
        <>
          <SectionTitle>{shortenStrings.result}</SectionTitle>
          <LinkAddress url={shortened.url} />
        </>
      )}
    </Page>
  )
}
