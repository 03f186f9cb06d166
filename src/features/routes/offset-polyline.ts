import {
  measureVector,
  type PolylinePoint,
  toPosition,
  translatePosition,
  type Vector,
} from '@/lib/geometry';

function normaliseVector({ east, north }: Vector): Vector {
  const length = Math.hypot(east, north) || 1;
  return { east: east / length, north: north / length };
}

/** The unit vector from point `index` to the first point, in steps of `step`, past `distanceM`. */
function findDirection(
  points: PolylinePoint[],
  index: number,
  step: 1 | -1,
  distanceM: number,
): Vector {
  const origin = points[index];
  let vector = { east: 0, north: 0 };
  for (
    let otherIndex = index + step;
    Math.hypot(vector.east, vector.north) <= distanceM;
    otherIndex += step
  ) {
    const other = points[otherIndex];
    if (!origin || !other) break;
    vector = measureVector(toPosition(origin), toPosition(other));
  }
  return normaliseVector(vector);
}

/**
 * Moves each point `offsetM` to the right of the direction of travel, and keeps its index.
 * The direction is measured over at least `offsetM`, because a smaller bend would form a loop.
 */
export function offsetPolyline(points: PolylinePoint[], offsetM: number): PolylinePoint[] {
  return points.map((point, index) => {
    const backward = findDirection(points, index, -1, 2 * offsetM);
    const forward = findDirection(points, index, 1, 2 * offsetM);
    const heading = normaliseVector({
      east: forward.east - backward.east,
      north: forward.north - backward.north,
    });
    const { lat, lng } = translatePosition(toPosition(point), {
      east: heading.north * offsetM,
      north: -heading.east * offsetM,
    });
    return [lat, lng];
  });
}
