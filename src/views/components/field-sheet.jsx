// A sheet that takes one line of text, and closes once it has been saved.

import { useState } from 'react'

import { useFieldForm } from '#views/hooks/use-field-form.js'

import { Button } from './button.jsx'
import { Field } from './field.jsx'
import { Form } from './form.jsx'
import { Sheet } from './sheet.jsx'

/**
 * The first `selectedLength` characters start out selected, so typing replaces them. The props that
 * are not named here are `useFieldForm`'s options.
 */
export function FieldSheet ({ title, label, submitLabel, selectedLength, onDone, onClose, ...formOptions }) {
  const [selection, setSelection] = useState(selectedLength && { start: 0, end: selectedLength })

  const { fieldProps, submit, busy, changed } = useFieldForm({
    ...formOptions,
    onDone (result) {
      onDone?.(result)
      onClose()
    }
  })

  // A selection that stayed set would pin the cursor, so it is let go as soon as it has moved.
  return (
    <Sheet title={title} guarded={changed} onClose={onClose}>
      <Form>
        <Field
          {...fieldProps}
          autoFocus
          label={label}
          selection={changed ? undefined : selection}
          onSelectionChange={() => setSelection(undefined)}
          enterKeyHint='done'
        />
        <Button label={submitLabel} busy={busy} onPress={submit} />
      </Form>
    </Sheet>
  )
}
