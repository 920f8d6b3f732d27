// A form of one field: it holds the text, checks it on submitting, sends it, and puts any
// failure beside the field with the text still there.

import { tidyText } from '@khizana/common/text.js'
import { useState } from 'react'

import { errorText } from '#strings/errors.js'

import { useAction } from './use-action.js'

/**
 * `problemWith` and `run` are given the tidied text, and the first answers with a message or
 * nothing. A form that `submitsItself` does so as soon as its text has no problem. The other
 * options are `useAction`'s.
 */
export function useFieldForm ({
  initialText = '', tidy = tidyText, problemWith, submitsItself, describeError = errorText, ...actionOptions
}) {
  const [text, setText] = useState(initialText)
  const [problem, setProblem] = useState(null)
  const action = useAction({ ...actionOptions, inlineError: true })

  function change (typed) {
    setText(typed)
    setProblem(null)
    if (action.error) action.reset()
    if (submitsItself && typed !== text && !problemWith(tidy(typed))) send(typed)
  }

  function submit () {
    const found = problemWith(tidy(text))
    setProblem(found)
    if (!found) send(text)
  }

  function send (typed) {
    if (!action.busy) action.start(tidy(typed))
  }

  const fieldProps = {
    value: text,
    error: problem || (action.error && describeError(action.error)),
    onChangeText: change,
    onSubmitEditing: submit,
    submitBehavior: 'submit'
  }

  return { fieldProps, submit, busy: action.busy, changed: text !== initialText }
}
