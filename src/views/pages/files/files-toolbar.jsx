// The breadcrumb of Files, with the sort and the switch between list and grid.

import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { ROOT_ID } from '#core/files/root-id.js'
import { filesStrings } from '#strings/files.js'
import { sizes, space } from '#styles/tokens.js'
import { IconButton } from '#views/components/icon-button.jsx'
import { Icon } from '#views/components/icon.jsx'
import { FolderBar } from '#views/components/items/folder-bar.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useAccount } from '#views/hooks/use-core.js'
import { HOME_PATH } from '#views/navigation/tabs.js'
import { usePageStack } from '#views/navigation/use-page-stack.js'

import { SortSheet } from './sort-sheet.jsx'

export function FilesToolbar ({ folder }) {
  const { filesView } = useAccount()
  const { sort, order, grid } = useSelector((state) => state.filesView)
  const [sorting, setSorting] = useState(false)
  const openAncestor = useOpenAncestor()

  return (
    <FolderBar folder={folder} onOpen={openAncestor}>
      <Touchable
        label={filesStrings.sortBy}
        accessibilityHint={filesStrings.orders[sort][order]}
        onPress={() => setSorting(true)}
        style={styles.sort}
      >
        <Text variant='label' tone='secondary'>{filesStrings.sorts[sort]}</Text>
        <Icon name={order === 'asc' ? 'arrow-up' : 'arrow-down'} size={sizes.smallIcon} />
      </Touchable>
      <IconButton
        icon={grid ? 'view-agenda-outline' : 'view-grid-outline'}
        label={grid ? filesStrings.showList : filesStrings.showGrid}
        tone='secondary'
        onPress={() => filesView.change({ grid: !grid })}
      />
      {sorting && <SortSheet onClose={() => setSorting(false)} />}
    </FolderBar>
  )
}

// It goes back to the ancestor's page where that is still open, to find its list as it was left.
function useOpenAncestor () {
  const navigate = useNavigate()
  const stack = usePageStack()

  return function openAncestor ({ id }) {
    const path = id === ROOT_ID ? HOME_PATH : `/folders/${id}`
    const stepsBack = stack.map((page) => page.location.pathname).reverse().indexOf(path)

    navigate(stepsBack > 0 ? -stepsBack : path)
  }
}

const styles = StyleSheet.create({
  sort: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingStart: space.sm
  }
})
