import type { MarkerAppearance } from '@/components/map-marker-view';
import type { ColorName } from '@/theme';

import type { NearbyAircraft } from './aircraft-rules';

/** The `airplane` icon points east. */
const ICON_HEADING_DEG = 90;

interface AppearanceState {
  isSelected: boolean;
  isLive: boolean;
}

function getAircraftColor({ isSelected, isLive }: AppearanceState): ColorName {
  if (isSelected) return 'caution';
  return isLive ? 'accent' : 'textSecondary';
}

/** An aircraft without a heading is a dot, because the icon would suggest a direction. */
export function buildAircraftAppearance(
  { headingDeg }: NearbyAircraft,
  state: AppearanceState,
): MarkerAppearance {
  const color = getAircraftColor(state);
  return headingDeg === null
    ? { kind: 'dot', color }
    : { kind: 'glyph', color, icon: 'airplane', rotationDeg: headingDeg - ICON_HEADING_DEG };
}
