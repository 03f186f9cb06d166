import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { SectionHeader } from '@/components/section-header';

import type { Camera } from '../camera-rules';
import { CameraRow } from '../tiles/camera-row';
import { useFavouriteCameras } from '../use-cameras';
import { useLockedOrder } from '../use-locked-order';
import { STREAM_LIMITS, useMultiView } from './use-multi-view';

const SUGGESTION_COUNT = 4;

/** Offers the favourites, then the most watched, until the stack has as many streams as are free. */
export function SuggestedCameras({ cameras }: { cameras: Camera[] }) {
  const { t } = useTranslation();
  const { selectedCameras, addCamera } = useMultiView(cameras);
  const candidates = useLockedOrder(cameras).filter(
    (camera) => camera.online && !selectedCameras.includes(camera),
  );
  const favourites = useFavouriteCameras(candidates);
  if (selectedCameras.length >= STREAM_LIMITS.free || candidates.length === 0) return null;

  const suggestions = [...new Set([...favourites, ...candidates])].slice(0, SUGGESTION_COUNT);
  return (
    <>
      <SectionHeader title={t('cameras.multiView.suggestions')} />
      <Card>
        {suggestions.map((camera) => (
          <CameraRow
            key={camera.id}
            camera={camera}
            icon="add-circle-outline"
            onPress={() => addCamera(camera.id)}
          />
        ))}
      </Card>
    </>
  );
}
