// The icon that stands for an item with no picture.

import { extensionOf, fileKind } from '#core/content/file-kind.js'

const ICON_BY_KIND = {
  photo: 'image-outline',
  video: 'movie-outline',
  pdf: 'file-pdf-box',
  text: 'file-document-outline'
}

const EXTENSIONS_BY_ICON = {
  'file-word-outline': ['.doc', '.docx', '.odt', '.rtf', '.pages'],
  'file-excel-outline': ['.xls', '.xlsx', '.ods', '.numbers'],
  'file-powerpoint-outline': ['.ppt', '.pptx', '.odp', '.key'],
  'folder-zip-outline': ['.zip', '.rar', '.7z', '.tar', '.gz', '.tar.gz'],
  'file-music-outline': ['.mp3', '.m4a', '.aac', '.wav', '.flac', '.ogg', '.opus', '.amr']
}

export function itemIcon (item) {
  if (item.type === 'folder') return 'folder'
  // A file shared from under a closed lock has neither a name nor a type yet.
  if (!item.mime) return 'file-lock-outline'

  const fitsName = (icon) => EXTENSIONS_BY_ICON[icon].includes(extensionOf(item))

  return ICON_BY_KIND[fileKind(item)] ?? Object.keys(EXTENSIONS_BY_ICON).find(fitsName) ?? 'file-outline'
}
