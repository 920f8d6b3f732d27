// Chooses the order of Files: by name, date or size, either way round.

import { useSelector } from 'react-redux'

import { filesStrings } from '#strings/files.js'
import { Icon } from '#views/components/icon.jsx'
import { MenuRow } from '#views/components/menu-row.jsx'
import { Sheet } from '#views/components/sheet.jsx'
import { useAccount } from '#views/hooks/use-core.js'

const CHOICES = [
  { sort: 'name', order: 'asc' },
  { sort: 'name', order: 'desc' },
  { sort: 'date', order: 'desc' },
  { sort: 'date', order: 'asc' },
  { sort: 'size', order: 'desc' },
  { sort: 'size', order: 'asc' }
]

export function SortSheet ({ onClose }) {
  const { filesView } = useAccount()
  const current = useSelector((state) => state.filesView)

  function choose (choice) {
    filesView.change(choice)
    onClose()
  }

  return (
    <Sheet title={filesStrings.sortBy} onClose={onClose}>
      {CHOICES.map(({ sort, order }) => {
        const checked = sort === current.sort && order === current.order

        return (
          <MenuRow
            key={`${sort}-${order}`}
            role='radio'
            aria-checked={checked}
            title={filesStrings.orders[sort][order]}
            mark={checked && <Icon name='check' tone='accent' />}
            onPress={() => choose({ sort, order })}
          />
        )
      })}
    </Sheet>
  )
}
