import type { Bounds } from '@/lib/geometry';

/** From Ayasofya to the airport: the first view of every road map. */
export const CITY_CENTRE_BOUNDS: Bounds = {
  south: 40.985,
  west: 39.695,
  north: 41.014,
  east: 39.778,
};
