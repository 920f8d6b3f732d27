// Which types of content count as a photo or a video. SVG is left out: it is a program, not a picture.

const PHOTO_TYPES = [
  'image/jpeg', 'image/png', 'image/apng', 'image/webp', 'image/gif', 'image/tiff',
  'image/heic', 'image/heif', 'image/avif'
]

const VIDEO_TYPES = [
  'video/mp4', 'video/quicktime', 'video/x-m4v', 'video/3gpp', 'video/3gpp2',
  'video/webm', 'video/matroska', 'video/vnd.avi'
]

export function mediaKind (mime) {
  if (PHOTO_TYPES.includes(mime)) return 'photo'
  if (VIDEO_TYPES.includes(mime)) return 'video'
  return null
}
