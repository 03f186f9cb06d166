import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { showToast } from '@/components/toast';

import type { Camera } from '../camera-rules';
import { useRecordView } from './use-record-view';

interface OpenPageButtonProps {
  camera: Camera;
  variant?: 'primary' | 'secondary';
}

/** Opens the municipality's page of the camera, which counts as a view. */
export function OpenPageButton({ camera, variant }: OpenPageButtonProps) {
  const { t } = useTranslation();
  const recordView = useRecordView(camera.id);

  function openPage(): void {
    openURL(camera.pageUrl).then(recordView, () => showToast(t('cameras.player.openPageFailed')));
  }

  return (
    <Button
      icon="open-outline"
      variant={variant}
      label={t('cameras.player.openPage')}
      onPress={openPage}
    />
  );
}
