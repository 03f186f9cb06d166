import haversine from 'haversine-distance';

export interface Position {
  lat: number;
  lng: number;
}

export type PolylinePoint = [lat: number, lng: number];

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** A displacement in metres. */
export interface Vector {
  east: number;
  north: number;
}

const METRES_PER_LATITUDE_DEGREE = 111_320;

export function getMetresPerLongitudeDegree(lat: number): number {
  return METRES_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function toPosition([lat, lng]: PolylinePoint): Position {
  return { lat, lng };
}

export function measureDistanceM(from: Position, to: Position): number {
  return haversine(from, to);
}

/** A planar approximation, for distances within a city. */
export function measureVector(from: Position, to: Position): Vector {
  return {
    east: (to.lng - from.lng) * getMetresPerLongitudeDegree(from.lat),
    north: (to.lat - from.lat) * METRES_PER_LATITUDE_DEGREE,
  };
}

export function translatePosition({ lat, lng }: Position, vector: Vector): Position {
  return {
    lat: lat + vector.north / METRES_PER_LATITUDE_DEGREE,
    lng: lng + vector.east / getMetresPerLongitudeDegree(lat),
  };
}

/** `positions` must not be empty. `marginM` is added on every side. */
export function computeBounds(positions: Position[], marginM = 0): Bounds {
  const lats = positions.map((position) => position.lat);
  const lngs = positions.map((position) => position.lng);
  const southWest = translatePosition(
    { lat: Math.min(...lats), lng: Math.min(...lngs) },
    { east: -marginM, north: -marginM },
  );
  const northEast = translatePosition(
    { lat: Math.max(...lats), lng: Math.max(...lngs) },
    { east: marginM, north: marginM },
  );
  return { south: southWest.lat, west: southWest.lng, north: northEast.lat, east: northEast.lng };
}
