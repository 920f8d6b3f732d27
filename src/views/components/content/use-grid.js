// How many square tiles fit across the screen, and how large each is.

import { useWindowDimensions } from 'react-native'

export const TILE_GAP = 2

const FEWEST_COLUMNS = 4
const WIDEST_TILE = 128

export function useGrid () {
  const { width } = useWindowDimensions()
  const columns = Math.max(FEWEST_COLUMNS, Math.ceil(width / WIDEST_TILE))

  return { columns, tileSize: (width - TILE_GAP * (columns - 1)) / columns }
}
