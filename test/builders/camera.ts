import { buildList } from './list';

export function buildStreamUrl(cameraId) {
  return `https://cameras.example/${cameraId}/live`;
}

/** Meydan: online, unwatched and far from every route. */
export function buildCamera({ id = 'meydan', ...overrides } = {}) {
  return {
    id,
    name: 'Meydan',
    category: 'centre',
    lat: 41.00574,
    lng: 39.73111,
    posterId: 'square',
    streamUrl: buildStreamUrl(id),
    thumbnailUrl: `https://cameras.example/${id}.jpg`,
    pageUrl: `https://cameras.example/${id}`,
    online: true,
    viewCount: 0,
    routeIds: [],
    ...overrides,
  };
}

/** Five online cameras. `overridesById` changes some of them. */
export function buildCameraList(overridesById = {}) {
  const cameras = [
    { id: 'meydan' },
    { id: 'uzungol', name: 'Uzungöl', category: 'tourist', lat: 40.61933, lng: 40.29939 },
    { id: 'ganita', name: 'Ganita', category: 'coast', lat: 41.0087, lng: 39.731 },
    { id: 'boztepe', name: 'Boztepe', category: 'tourist', lat: 40.99864, lng: 39.73194 },
    { id: 'carsibasi', name: 'Çarşıbaşı', category: 'district', lat: 41.08258, lng: 39.37849 },
  ].map((camera) => buildCamera({ ...camera, ...overridesById[camera.id] }));
  return buildList(cameras.toSorted((left, right) => right.viewCount - left.viewCount));
}
