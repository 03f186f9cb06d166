import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { setUnmutedCameraId } from '@/stores/camera-preferences';
import { corners, createThemedStyles, spacing } from '@/theme';

import type { Camera } from '../camera-rules';
import { CameraStream } from '../stream/camera-stream';
import { SoundButton } from '../stream/sound-button';
import { isStreamFailing } from '../stream/use-stream-state';

interface MultiViewStreamProps {
  camera: Camera;
  isMuted: boolean;
  onRemove: () => void;
  onFailingChange: (isFailing: boolean) => void;
}

export function MultiViewStream({
  camera,
  isMuted,
  onRemove,
  onFailingChange,
}: MultiViewStreamProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { name } = camera;

  return (
    <View>
      <CameraStream
        camera={camera}
        title={name}
        width={width - 2 * spacing.lg}
        isMuted={isMuted}
        soundButton={
          <SoundButton
            isMuted={isMuted}
            accessibilityLabel={t(`cameras.multiView.${isMuted ? 'unmute' : 'unmuted'}`, { name })}
            onPress={() => setUnmutedCameraId(camera.id)}
          />
        }
        onStateChange={(state) => onFailingChange(isStreamFailing(state))}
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
