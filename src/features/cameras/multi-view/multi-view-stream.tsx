import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { setUnmutedCameraId } from '@/stores/camera-preferences';
import { corners, createThemedStyles, spacing } from '@/theme';

import type { Camera } from '../camera-rules';
import { CameraStream } from '../stream/camera-stream';

interface MultiViewStreamProps {
  camera: Camera;
  isMuted: boolean;
  onRemove: () => void;
  onUnavailableChange: (isUnavailable: boolean) => void;
}

export function MultiViewStream({
  camera,
  isMuted,
  onRemove,
  onUnavailableChange,
}: MultiViewStreamProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { name } = camera;

  function unmuteStream(): void {
    void selectionAsync();
    setUnmutedCameraId(camera.id);
  }

  return (
    <View>
      <CameraStream
        camera={camera}
        title={name}
        width={width - 2 * spacing.lg}
        isMuted={isMuted}
        soundButton={
          <IconButton
            icon={isMuted ? 'volume-mute' : 'volume-high'}
            variant={isMuted ? 'scrim' : 'filled'}
            accessibilityLabel={t(`cameras.multiView.${isMuted ? 'unmute' : 'unmuted'}`, { name })}
            onPress={unmuteStream}
          />
        }
        onUnavailableChange={onUnavailableChange}
        style={corners.card}
      />
      {!isMuted && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
      <IconButton
        icon="close"
        variant="scrim"
        accessibilityLabel={t('cameras.multiView.remove', { name })}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: { ...corners.card, borderWidth: 2, borderColor: colors.accent, pointerEvents: 'none' },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
