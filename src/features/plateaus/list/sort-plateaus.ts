import { compareByName } from '@/lib/text';

import { type Plateau, ROAD_WARNINGS } from '../plateau-rules';

export const SORT_ORDERS = ['warning', 'temperature', 'altitude'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

type Comparator = (left: Plateau, right: Plateau) => number;

/** The most severe warning that only one of the two has decides. */
function compareWarnings(left: Plateau, right: Plateau): number {
  const warning = ROAD_WARNINGS.find(
    (candidate) => left.warnings.includes(candidate) !== right.warnings.includes(candidate),
  );
  if (!warning) return 0;
  return left.warnings.includes(warning) ? -1 : 1;
}

function compareReadingPresence(left: Plateau, right: Plateau): number {
  return Number(left.tempC === null) - Number(right.tempC === null);
}

const COMPARATORS: Record<SortOrder, Comparator> = {
  warning: (left, right) => compareReadingPresence(left, right) || compareWarnings(left, right),
  temperature: (left, right) =>
    compareReadingPresence(left, right) || (left.tempC ?? 0) - (right.tempC ?? 0),
  altitude: (left, right) => right.altitudeM - left.altitudeM,
};

/** Most severe, coldest or highest first. Ties are in Turkish alphabetical order. */
export function sortPlateaus(plateaus: Plateau[], order: SortOrder): Plateau[] {
  return [...plateaus].sort(
    (left, right) => COMPARATORS[order](left, right) || compareByName(left, right),
  );
}
