import type { Bounds, Position } from '@/lib/geometry';

export type ZoomName = 'centre' | 'city' | 'coast' | 'network';

export interface PlaceLabel extends Position {
  name: string;
}

interface ZoomLevel {
  bounds: Bounds;
  closer: ZoomName;
  wider: ZoomName;
  /** Positioned beside the place, clear of the roads at this scale. */
  placeLabels: PlaceLabel[];
}

/** Fixed views, because a driver cannot pan and many cars have no touch screen. */
export const ZOOM_LEVELS: Record<ZoomName, ZoomLevel> = {
  centre: {
    bounds: { south: 40.993, west: 39.708, north: 41.0145, east: 39.775 },
    closer: 'centre',
    wider: 'city',
    placeLabels: [
      { name: 'Boztepe', lat: 40.9945, lng: 39.7295 },
      { name: 'KTÜ', lat: 40.994, lng: 39.7715 },
    ],
  },
  city: {
    bounds: { south: 40.982, west: 39.655, north: 41.018, east: 39.8 },
    closer: 'centre',
    wider: 'coast',
    placeLabels: [
      { name: 'Beşirli', lat: 41.003, lng: 39.666 },
      { name: 'Moloz', lat: 41.0175, lng: 39.728 },
      { name: 'KTÜ', lat: 40.989, lng: 39.772 },
    ],
  },
  coast: {
    bounds: { south: 40.95, west: 39.555, north: 41.03, east: 39.86 },
    closer: 'city',
    wider: 'network',
    placeLabels: [
      { name: 'Akçaabat', lat: 41.003, lng: 39.578 },
      { name: 'Trabzon', lat: 40.974, lng: 39.705 },
      { name: 'Yomra', lat: 40.955, lng: 39.822 },
    ],
  },
  network: {
    bounds: { south: 40.81, west: 39.555, north: 41.03, east: 39.86 },
    closer: 'coast',
    wider: 'network',
    placeLabels: [
      { name: 'Akçaabat', lat: 40.995, lng: 39.51 },
      { name: 'Maçka', lat: 40.825, lng: 39.545 },
      { name: 'Yomra', lat: 40.935, lng: 39.86 },
    ],
  },
};
