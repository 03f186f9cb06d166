import type { MapPadding } from '../map-view';

const MIN_VISIBLE_HEIGHT = 80;

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** Google Maps throws when the padding leaves no area for a fit, as in a split screen. */
export function limitPadding(padding: MapPadding, mapHeight: number): MapPadding {
  const maxCoveredHeight = Math.max(0, mapHeight - MIN_VISIBLE_HEIGHT);
  const coveredHeight = padding.top + padding.bottom;
  if (coveredHeight <= maxCoveredHeight) return padding;
  const scale = maxCoveredHeight / coveredHeight;
  return { ...padding, top: padding.top * scale, bottom: padding.bottom * scale };
}

export function subtractPadding(padding: MapPadding, insets: MapPadding): MapPadding {
  return {
    top: Math.max(0, padding.top - insets.top),
    right: Math.max(0, padding.right - insets.right),
    bottom: Math.max(0, padding.bottom - insets.bottom),
    left: Math.max(0, padding.left - insets.left),
  };
}
