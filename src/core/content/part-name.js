// The names of a file's parts on the phone. A file's bytes never change, so its id is name enough.

export const PARTS = ['content', 'thumbnail', 'preview']

// iOS chooses how to open a picture or a video by its extension.
const EXTENSIONS = {
  'image/gif': 'gif',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/x-m4v': 'm4v',
  'video/3gpp': '3gp',
  'video/3gpp2': '3g2'
}

export function partName ({ file, part }) {
  const extension = part === 'content' ? EXTENSIONS[file.mime] ?? 'bin' : 'jpg'

  return `${file.id}.${part}.${extension}`
}

export function fileIdOf (name) {
  return name.split('.')[0]
}
