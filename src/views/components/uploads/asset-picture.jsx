// A picture of something on the phone, over an icon that shows where the system can draw none.

import { Image, StyleSheet, View } from 'react-native'

import { colors } from '#styles/tokens.js'
import { Icon } from '#views/components/icon.jsx'
import { useDevice } from '#views/hooks/use-core.js'

function iconOf (asset) {
  if (!asset) return 'file-outline'

  return asset.isVideo ? 'video-outline' : 'image-outline'
}

export function AssetPicture ({ asset, style }) {
  const { fileSystem } = useDevice()

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name={iconOf(asset)} />
      {asset && (
        <Image
          key={asset.id}
          source={{ uri: fileSystem.uriOf(asset.id) }}
          resizeMethod='resize'
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.raised }
})
