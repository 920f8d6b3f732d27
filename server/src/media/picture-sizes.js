// How large the pictures made of each photo and video are, in pixels.

// The short side, since lists and grids crop a thumbnail to a square.
export const THUMBNAIL_SIDE = 320

// The long side.
export const PREVIEW_SIDE = 1920

export const MAX_PIXELS = 250_000_000
