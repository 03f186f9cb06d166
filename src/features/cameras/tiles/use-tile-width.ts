import { useWindowDimensions } from 'react-native';

import { spacing, useFontScale } from '@/theme';

export const TILE_GAP = spacing.md;

const CAROUSEL_TILE_WIDTH = 152;
/** Fits the longest camera name at the default font size. */
const MIN_TILE_WIDTH = 128;
/** How much of the next tile a carousel always shows, as the sign that it scrolls. */
const CAROUSEL_OVERFLOW = 20;

export function useCarouselTileWidth(): number {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const twoTileWidth = (width - spacing.lg - CAROUSEL_OVERFLOW) / 2 - TILE_GAP;
  const minWidth = MIN_TILE_WIDTH * fontScale;
  return Math.max(minWidth, Math.min(CAROUSEL_TILE_WIDTH, twoTileWidth));
}

/** Two columns, or one when large text would not fit in two. */
export function useGridLayout(): { columnCount: number; tileWidth: number } {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const contentWidth = width - 2 * spacing.lg;
  const columnWidth = Math.floor((contentWidth - TILE_GAP) / 2);
  return columnWidth >= MIN_TILE_WIDTH * fontScale
    ? { columnCount: 2, tileWidth: columnWidth }
    : { columnCount: 1, tileWidth: contentWidth };
}
