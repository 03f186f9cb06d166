import type { TFunction } from 'i18next';

import type { Camera } from './camera-rules';

export function formatCategory(camera: Camera, t: TFunction): string {
  return t(`cameras.category.${camera.category}`);
}

/** Gives `12,4 B izlenme`. Hermes on iOS has no compact number notation. */
export function formatViewCount(count: number, t: TFunction): string {
  if (count < 1000) return t('cameras.views.exact', { count });
  const [unit, divisor] =
    count < 1e6 ? (['thousands', 1e3] as const) : (['millions', 1e6] as const);
  return t(`cameras.views.${unit}`, { value: Math.floor((10 * count) / divisor) / 10 });
}

/** Gives `Meydan, Merkez, Yayında`, for screen readers. */
export function describeCamera(
  camera: Camera,
  t: TFunction,
  subtitle = formatCategory(camera, t),
): string {
  return `${camera.name}, ${subtitle}, ${t(`cameras.status.${camera.status}`)}`;
}
