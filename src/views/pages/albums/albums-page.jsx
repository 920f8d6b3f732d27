// Chooses the albums to back up. The choice takes effect when it is saved, so that a slip of the
// finger uploads nothing.

import { useState } from 'react'
import { useSelector } from 'react-redux'

import { albumStrings } from '#strings/albums.js'
import { common } from '#strings/common.js'
import { GalleryAccess } from '#views/components/backup/gallery-access.jsx'
import { Button } from '#views/components/button.jsx'
import { Dialog } from '#views/components/dialog.jsx'
import { Form } from '#views/components/form.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useBackPress } from '#views/hooks/use-back-press.js'
import { useAccount } from '#views/hooks/use-core.js'
import { useGoBack } from '#views/hooks/use-go-back.js'
import { Page } from '#views/layouts/page.jsx'

import { AlbumList } from './album-list.jsx'

export function AlbumsPage () {
  const { backup } = useAccount()
  const savedTitles = useSelector((state) => state.backup.albums)
  const [titles, setTitles] = useState(savedTitles)
  const [isAsking, setIsAsking] = useState(false)
  const setAlbums = useAction({ run: backup.setAlbums })
  const goBack = useGoBack()

  const isChanged = titles !== savedTitles
  const maySave = isChanged && titles?.length !== 0
  const askToSave = () => setIsAsking(true)
  useBackPress(askToSave, maySave)

  function save () {
    setAlbums.start(titles)
    goBack()
  }

  const footer = isChanged && (
    <Form>
      <Button label={maySave ? common.save : albumStrings.chooseOne} disabled={!maySave} onPress={save} />
    </Form>
  )

  return (
    <Page back={maySave ? askToSave : goBack} title={albumStrings.title} footer={footer}>
      <GalleryAccess>
        <AlbumList titles={titles} savedTitles={savedTitles} onChange={setTitles} />
      </GalleryAccess>
      {isAsking && (
        <Dialog
          title={albumStrings.saveQuestion}
          actions={[{ label: common.save, onPress: save }, { label: common.discard, onPress: goBack }]}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Page>
  )
}
