// Finds files and folders by name. Until something is typed, it lists the most recent files.

import { MAX_NAME_LENGTH } from '@khizana/common/limits.js'
import { searchKey } from '@khizana/common/search.js'
import { useState } from 'react'

import { searchStrings } from '#strings/search.js'
import { Field } from '#views/components/field.jsx'
import { Form } from '#views/components/form.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { useSettled } from '#views/hooks/use-settled.js'
import { Page } from '#views/layouts/page.jsx'

import { SearchResults } from './search-results.jsx'

export function SearchPage () {
  const [typed, setTyped] = useState('')
  const text = useSettled(searchKey(typed) === '' ? '' : typed.trim())

  const clearButton = (
    <IconButton icon='close' tone='secondary' label={searchStrings.clear} onPress={() => setTyped('')} />
  )

  return (
    <Page back title={searchStrings.title}>
      <Form>
        <Field
          autoFocus
          label={searchStrings.field}
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_NAME_LENGTH.file}
          autoCorrect={false}
          enterKeyHint='search'
          end={typed !== '' && clearButton}
        />
      </Form>
      <SearchResults text={text} />
    </Page>
  )
}
