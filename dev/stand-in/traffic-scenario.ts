import type { Schemas } from '@/api/types';
import { getMillisecondsSinceMidnight, HOUR_MS } from '@/lib/time';

type Level = Schemas['CongestionLevel'];

export interface RouteScenario {
  id: string;
  normalMin: number;
  /** The current time divided by `normalMin`. */
  ratio: number;
  segments?: Schemas['Segment'][];
}

function buildSegments(...sections: [endIndex: number, level: Level][]): Schemas['Segment'][] {
  return sections.map(([endIndex, level], index) => ({
    startIndex: sections[index - 1]?.[0] ?? 0,
    endIndex,
    level,
  }));
}

export const EVENING_RUSH: readonly RouteScenario[] = [
  {
    id: 'coastal-westbound',
    normalMin: 10,
    ratio: 1.8,
    segments: buildSegments([8, 'moderate'], [14, 'jammed'], [33, 'heavy'], [42, 'moderate']),
  },
  { id: 'coastal-eastbound', normalMin: 10, ratio: 1.04 },
  {
    id: 'degirmendere-airport-bound',
    normalMin: 4,
    ratio: 2.5,
    segments: buildSegments([2, 'heavy'], [10, 'jammed']),
  },
  { id: 'degirmendere-centre-bound', normalMin: 4, ratio: 1.2 },
  {
    id: 'tanjant-eastbound',
    normalMin: 9,
    ratio: 1.35,
    segments: buildSegments([14, 'free'], [48, 'moderate'], [57, 'heavy']),
  },
  { id: 'tanjant-westbound', normalMin: 9, ratio: 1.05 },
  {
    id: 'airport-westbound',
    normalMin: 5,
    ratio: 1.25,
    segments: buildSegments([12, 'free'], [19, 'moderate']),
  },
  { id: 'airport-eastbound', normalMin: 5, ratio: 1.06 },
  { id: 'akyazi-westbound', normalMin: 4, ratio: 1.22 },
  { id: 'akyazi-eastbound', normalMin: 4, ratio: 1.02 },
  { id: 'kanuni-westbound', normalMin: 11, ratio: 1.03 },
  { id: 'kanuni-eastbound', normalMin: 11, ratio: 1.02 },
  {
    id: 'akcaabat-westbound',
    normalMin: 6,
    ratio: 1.18,
    segments: buildSegments([6, 'moderate'], [18, 'free']),
  },
  { id: 'akcaabat-eastbound', normalMin: 6, ratio: 1 },
  { id: 'yomra-eastbound', normalMin: 5, ratio: 1.08 },
  { id: 'yomra-westbound', normalMin: 5, ratio: 1 },
  { id: 'macka-southbound', normalMin: 24, ratio: 1.01 },
  { id: 'macka-northbound', normalMin: 24, ratio: 1 },
];

/** A bell curve that is 1 at a distance of 0. */
function computeBellCurve(distanceHours: number, widthHours: number): number {
  return Math.exp(-((distanceHours / widthHours) ** 2));
}

/** The ratio at an earlier `time` of a day with morning and midday peaks and a rush at `now`. */
export function computePastRatio(route: RouteScenario, time: number, now: number): number {
  const hour = getMillisecondsSinceMidnight(time) / HOUR_MS;
  const intensity = Math.max(
    0.85 * computeBellCurve(hour - 8.25, 0.9) + 0.28 * computeBellCurve(hour - 13, 1.5),
    computeBellCurve((now - time) / HOUR_MS + 0.5, 1.2) / computeBellCurve(0.5, 1.2),
  );
  return 1 + (route.ratio - 1) * intensity;
}
