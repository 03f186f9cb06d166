export const CAMERA_MODES = ['online', 'no-thumbnail', 'offline', 'page-only'] as const;

export interface CameraScenario {
  id: string;
  /** The name of a clip in `clips/`, and of the poster that is served as its thumbnail. */
  clip: string;
  mode: (typeof CAMERA_MODES)[number];
}

export const CAMERA_SCENARIOS: CameraScenario[] = [
  { id: 'meydan', clip: 'square', mode: 'online' },
  { id: 'ganita', clip: 'harbour', mode: 'online' },
  { id: 'boztepe', clip: 'panorama', mode: 'online' },
  { id: 'ayasofya', clip: 'landmark', mode: 'online' },
  { id: 'degirmendere', clip: 'junction', mode: 'online' },
  { id: 'akyazi', clip: 'stadium', mode: 'online' },
  { id: 'ataturk-kosku', clip: 'mansion', mode: 'online' },
  { id: 'kanuni-evi', clip: 'mansion', mode: 'online' },
  { id: 'millet-bahcesi', clip: 'park', mode: 'online' },
  { id: 'meydan-parki', clip: 'park', mode: 'online' },
  { id: 'pazarkapi', clip: 'junction', mode: 'online' },
  { id: 'oyuncakistan', clip: 'park', mode: 'no-thumbnail' },
  { id: 'uzungol', clip: 'lake', mode: 'online' },
  { id: 'hidirnebi', clip: 'plateau', mode: 'online' },
  { id: 'akcaabat', clip: 'panorama', mode: 'online' },
  { id: 'carsibasi', clip: 'harbour', mode: 'online' },
  { id: 'caykara', clip: 'plateau', mode: 'online' },
  { id: 'besikduzu', clip: 'panorama', mode: 'online' },
  { id: 'of', clip: 'square', mode: 'online' },
  { id: 'surmene', clip: 'harbour', mode: 'online' },
  { id: 'tonya', clip: 'plateau', mode: 'offline' },
  { id: 'vakfikebir', clip: 'square', mode: 'online' },
  { id: 'salpazari', clip: 'plateau', mode: 'page-only' },
];
