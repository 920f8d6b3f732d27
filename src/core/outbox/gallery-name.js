// The gallery tells what a file is by its extension alone. Given one that a rename removed or
// changed, iOS refuses the file and Android ends the app.

import { extensionOf } from '#core/content/file-kind.js'

const EXTENSIONS = {
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'image/apng': ['.png'],
  'image/webp': ['.webp'],
  'image/gif': ['.gif'],
  'image/tiff': ['.tiff', '.tif', '.dng'],
  'image/heic': ['.heic', '.heif'],
  'image/heif': ['.heif', '.heic'],
  'image/avif': ['.avif'],
  'video/mp4': ['.mp4'],
  'video/quicktime': ['.mov'],
  'video/x-m4v': ['.m4v'],
  'video/3gpp': ['.3gp'],
  'video/3gpp2': ['.3g2'],
  'video/webm': ['.webm'],
  'video/matroska': ['.mkv'],
  'video/vnd.avi': ['.avi']
}

export function galleryName (file) {
  const fitting = EXTENSIONS[file.mime]

  return fitting.includes(extensionOf(file)) ? file.name : file.name + fitting[0]
}
