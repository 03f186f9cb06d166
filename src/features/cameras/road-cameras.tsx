import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/section-header';
import type { Route } from '@/features/routes/route-rules';

import { CameraCarousel } from './tiles/camera-carousel';
import { useCameras } from './use-cameras';
import { useLockedOrder } from './use-locked-order';

/** The cameras beside either direction of a road. Renders nothing when there are none. */
export function RoadCameras({ roadRoutes }: { roadRoutes: Route[] }) {
  const { t } = useTranslation();
  const roadCameras = useLockedOrder(useCameras().cameras).filter((camera) =>
    roadRoutes.some(({ id }) => camera.routeIds.includes(id)),
  );
  if (roadCameras.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('cameras.onRoad')} />
      <CameraCarousel accessibilityLabel={t('cameras.onRoad')} cameras={roadCameras} />
    </>
  );
}
