import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { showToast } from '@/components/toast';
import { spacing } from '@/theme';

import type { Camera } from '../camera-rules';
import { useMultiView } from '../multi-view/use-multi-view';

interface PlayerActionsProps {
  camera: Camera;
  cameras: Camera[];
}

export function PlayerActions({ camera, cameras }: PlayerActionsProps) {
  const { t } = useTranslation();
  const { addCamera } = useMultiView(cameras);

  function openInMultiView(): void {
    const replacedCamera = addCamera(camera.id);
    if (replacedCamera) {
      showToast(
        t('cameras.multiView.replaced', { added: camera.name, removed: replacedCamera.name }),
      );
    }
    router.navigate('/multi-view');
  }

  return (
    <View style={styles.row}>
      {camera.status !== 'pageOnly' && (
        <Button
          icon="albums"
          label={t('cameras.multiView.open')}
          onPress={openInMultiView}
          style={styles.button}
        />
      )}
      <Button
        icon="map"
        variant="secondary"
        label={t('cameras.player.showOnMap')}
        onPress={() => router.dismissTo({ pathname: '/traffic', params: { camera: camera.id } })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '47%' },
});
