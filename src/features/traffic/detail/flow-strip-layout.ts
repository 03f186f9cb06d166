import type { Route } from '@/features/routes/route-rules';
import { measureDistanceM, type PolylinePoint, toPosition } from '@/lib/geometry';

const LABEL_GAP = 6;

interface JunctionLabel {
  name: string;
  left: number;
  width: number;
  textAlign: 'left' | 'center' | 'right';
}

/** The distance of each point from the start, as a fraction of the polyline's length. */
export function measureProgress(polyline: PolylinePoint[]): number[] {
  let totalM = 0;
  const distancesM = polyline.map((point, index) => {
    totalM += measureDistanceM(toPosition(polyline[index - 1] ?? point), toPosition(point));
    return totalM;
  });
  return distancesM.map((distanceM) => distanceM / totalM);
}

/** Centres each name under its junction. Both ends are kept, and any other name that fits. */
export function layOutJunctionLabels(
  route: Route,
  stripWidth: number,
  characterWidth: number,
): JunctionLabel[] {
  const progress = measureProgress(route.polyline);
  const candidates = route.junctions.map(({ name, pointIndex }, index): JunctionLabel => {
    const width = Math.min((name.length + 1) * characterWidth, stripWidth / 2);
    if (index === 0) return { name, width, left: 0, textAlign: 'left' };
    if (index === route.junctions.length - 1)
      return { name, width, left: stripWidth - width, textAlign: 'right' };
    return {
      name,
      width,
      left: (progress[pointIndex] ?? 0) * stripWidth - width / 2,
      textAlign: 'center',
    };
  });

  const labels = candidates.filter((label) => label.textAlign !== 'center');
  for (const candidate of candidates.slice(1, -1)) {
    const isClear = labels.every(
      (label) =>
        candidate.left >= label.left + label.width + LABEL_GAP ||
        label.left >= candidate.left + candidate.width + LABEL_GAP,
    );
    if (isClear) labels.push(candidate);
  }
  return labels;
}

/** The last junction at or before `startIndex`, and the first at or after `endIndex`. */
export function findEnclosingJunctionNames(
  route: Route,
  startIndex: number,
  endIndex: number,
): { from: string; to: string } {
  return {
    from:
      route.junctions.findLast(({ pointIndex }) => pointIndex <= startIndex)?.name ?? route.name,
    to: route.junctions.find(({ pointIndex }) => pointIndex >= endIndex)?.name ?? route.name,
  };
}
