import { line } from 'd3-shape';

import { type Bounds, measureVector, type Position } from '@/lib/geometry';
import type { MapPadding } from '@/services/map-view';

interface Size {
  width: number;
  height: number;
}

type ScreenPoint = [x: number, y: number];

export interface Viewport extends Size {
  centre: Position;
  /** Where `centre` is drawn. */
  centrePoint: ScreenPoint;
  metresPerPoint: number;
}

/** Keeps the scale finite when the car's controls cover most of a small surface. */
const MIN_FITTED_SIZE = 80;

/** Fits `bounds`, north up, into the part of the surface that `padding` leaves. */
export function fitViewport(
  bounds: Bounds,
  { width, height }: Size,
  padding: MapPadding,
): Viewport {
  const centre = { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
  const halfExtent = measureVector(centre, { lat: bounds.north, lng: bounds.east });
  const fittedWidth = Math.max(MIN_FITTED_SIZE, width - padding.left - padding.right);
  const fittedHeight = Math.max(MIN_FITTED_SIZE, height - padding.top - padding.bottom);
  return {
    width,
    height,
    centre,
    centrePoint: [padding.left + fittedWidth / 2, padding.top + fittedHeight / 2],
    metresPerPoint: 2 * Math.max(halfExtent.east / fittedWidth, halfExtent.north / fittedHeight),
  };
}

export function projectPosition(
  position: Position,
  { centre, centrePoint, metresPerPoint }: Viewport,
): ScreenPoint {
  const { east, north } = measureVector(centre, position);
  return [centrePoint[0] + east / metresPerPoint, centrePoint[1] - north / metresPerPoint];
}

/** Returns SVG path data. */
export function projectPath(positions: Position[], viewport: Viewport): string {
  return line().digits(1)(positions.map((position) => projectPosition(position, viewport))) ?? '';
}
