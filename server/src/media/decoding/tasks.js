// What a decoder process can be asked to do. It fetches the photo from the address it is lent at,
// so the server never holds a whole one.

import { once } from 'node:events'
import { get } from 'node:http'

import { cleanPhoto, drawPictures } from './draw.js'

export const picturesOfFrame = ({ frame }) => drawPictures(frame)

export const picturesOfPhoto = async ({ url }) => drawPictures(await download(url))

export const cleanCopyOfPhoto = async ({ url }) => cleanPhoto(await download(url))

async function download (url) {
  const [response] = await once(get(url), 'response')

  return Buffer.concat(await response.toArray())
}
