// The next few photos that the backup will send, drawn from the phone's gallery above the timeline.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { photosStrings } from '#strings/photos.js'
import { FootMark } from '#views/components/content/tile-marks.jsx'
import { TILE_GAP, useGrid } from '#views/components/content/use-grid.js'
import { SectionTitle } from '#views/components/section-title.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { AssetPicture } from '#views/components/uploads/asset-picture.jsx'

// One row however many wait, so that the timeline under it holds still as they go.
export function WaitingPhotos () {
  const navigate = useNavigate()
  const { columns, tileSize } = useGrid()
  const assets = useSelector((state) => state.backup.waitingAssets)
  if (assets.length === 0) return null

  return (
    <Touchable label={photosStrings.waiting} onPress={() => navigate('/backup')}>
      <SectionTitle>{photosStrings.waiting}</SectionTitle>
      <View style={styles.row}>
        {assets.slice(0, columns).map((asset) => (
          <View key={asset.id}>
            <AssetPicture asset={asset} style={{ width: tileSize, height: tileSize }} />
            <FootMark icon='cloud-upload-outline' />
          </View>
        ))}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP }
})
