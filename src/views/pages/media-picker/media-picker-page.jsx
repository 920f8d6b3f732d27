// A grid of the phone's gallery, from which photos and videos are picked for a folder.

import { useInfiniteQuery } from '@tanstack/react-query'
import { useCallback, useMemo, useState } from 'react'
import { useParams } from 'react-router-native'

import { assetsQuery } from '#core/backup/queries.js'
import { recordsOf } from '#core/queries/paged-query.js'
import { pickerStrings } from '#strings/media-picker.js'
import { GalleryAccess } from '#views/components/backup/gallery-access.jsx'
import { GalleryList } from '#views/components/backup/gallery-list.jsx'
import { Button } from '#views/components/button.jsx'
import { useGrid } from '#views/components/content/use-grid.js'
import { EmptyState } from '#views/components/empty-state.jsx'
import { Form } from '#views/components/form.jsx'
import { withToggled } from '#views/components/items/use-selection.js'
import { useAction } from '#views/hooks/use-action.js'
import { useAccount, useDevice } from '#views/hooks/use-core.js'
import { useGoBack } from '#views/hooks/use-go-back.js'
import { Page } from '#views/layouts/page.jsx'

import { AssetTile } from './asset-tile.jsx'

export function MediaPickerPage () {
  const { folderId } = useParams()
  const { uploads } = useAccount()
  // Taken now, because Android's permission dialog makes the app forget its folder grants.
  const [destination] = useState(() => uploads.destinationOf(folderId))

  return (
    <Page back title={pickerStrings.title}>
      <GalleryAccess><AssetGrid destination={destination} /></GalleryAccess>
    </Page>
  )
}

// Android repeats an asset on the next page when a photo is taken in between.
function withoutRepeats (assets) {
  return [...new Map(assets.map((asset) => [asset.id, asset])).values()]
}

function AssetGrid ({ destination }) {
  const { uploads } = useAccount()
  const query = useInfiniteQuery(assetsQuery(useDevice()))
  const assets = useMemo(() => withoutRepeats(recordsOf(query.data)), [query.data])
  const [picked, setPicked] = useState(new Map())
  const { columns } = useGrid()
  const goBack = useGoBack()
  const upload = useAction({
    run: () => uploads.addAssets({ destination, assets: [...picked.values()] }),
    onDone: () => goBack()
  })

  const toggle = useCallback((asset) => setPicked((before) => withToggled(before, asset)), [])

  return (
    <>
      <GalleryList
        query={query}
        items={assets}
        numColumns={columns}
        renderItem={({ item }) => <AssetTile asset={item} isPicked={picked.has(item.id)} onToggle={toggle} />}
        empty={<EmptyState icon='image-outline' title={pickerStrings.empty} hint={pickerStrings.emptyHint} />}
      />
      {assets.length > 0 && (
        <Form>
          <Button
            label={pickerStrings.upload(picked.size)}
            disabled={picked.size === 0}
            busy={upload.busy}
            onPress={upload.start}
          />
        </Form>
      )}
    </>
  )
}
