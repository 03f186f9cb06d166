import { useWindowDimensions } from 'react-native';

/** Text stops growing here, although iOS reports scales above 3. */
export const MAX_FONT_SCALE = 2;

/** How much a layout must grow for its text: from 1 to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
}
