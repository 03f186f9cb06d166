import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api/use-freshness';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { createThemedStyles, spacing } from '@/theme';

import type { Camera } from '../camera-rules';

interface StreamUnavailableProps {
  camera: Camera;
  onRetry: () => void;
}

/** More compact than `MessageState`, so that it fits the frame of a video. */
export function StreamUnavailable({ camera, onRetry }: StreamUnavailableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <View aria-live="polite" style={styles.tile}>
      <Icon name="videocam-off" size={30} color="textSecondary" />
      <Text variant="label" isCentred>
        {t('cameras.player.unavailableTitle')}
      </Text>
      <Text variant="caption" color="textSecondary" isCentred>
        {isOnline
          ? t('cameras.player.unavailableMessage', { name: camera.name })
          : t('common.loadError.offline')}
      </Text>
      <Button
        icon="refresh"
        variant="secondary"
        shape="pill"
        label={t('common.actions.retry')}
        onPress={onRetry}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.surface,
  },
  button: { marginTop: spacing.sm },
}));
