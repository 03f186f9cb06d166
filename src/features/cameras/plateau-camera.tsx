import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/section-header';

import { CameraTile } from './tiles/camera-tile';
import { useCameras } from './use-cameras';

/** A plateau and its camera share an id. Renders nothing for a plateau without a camera. */
export function PlateauCamera({ plateauId }: { plateauId: string }) {
  const { t } = useTranslation();
  const camera = useCameras().cameras.find(({ id }) => id === plateauId);
  if (!camera) return null;
  return (
    <>
      <SectionHeader title={t('cameras.onPlateau')} />
      <CameraTile camera={camera} />
    </>
  );
}
