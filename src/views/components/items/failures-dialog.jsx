// Names the items that something could not be done to, each with its reason.

import { View } from 'react-native'

import { common } from '#strings/common.js'
import { errorText } from '#strings/errors.js'
import { isolate } from '#strings/format.js'
import { actionStrings } from '#strings/item-actions.js'
import { Dialog } from '#views/components/dialog.jsx'
import { Text } from '#views/components/text.jsx'

const MOST_NAMED = 50

export function FailuresDialog ({ title, failed, onClose }) {
  const unnamedCount = failed.length - MOST_NAMED

  return (
    <Dialog title={title} actions={[{ label: common.ok, onPress: onClose }]} onClose={onClose}>
      {failed.slice(0, MOST_NAMED).map(({ item, error }) => (
        <View key={item.id}>
          {failed.length > 1 && <Text numberOfLines={1} ellipsizeMode='middle'>{isolate(item.name)}</Text>}
          <Text variant='label' tone='error'>{errorText(error)}</Text>
        </View>
      ))}
      {unnamedCount > 0 && <Text tone='secondary'>{actionStrings.andMore(unnamedCount)}</Text>}
    </Dialog>
  )
}
