import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { corners, createThemedStyles, MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';

import { MAX_RETRY_COUNT, type StreamState } from './use-stream-state';

/** The video does not grow with the text, and a second line would cover the pill. */
const RETRY_TEXT_MAX_FONT_SCALE = 1.3;

interface StreamOverlayProps {
  state: StreamState;
  title?: string;
  /** The buttons in the lower corner. */
  children: ReactNode;
}

export function StreamOverlay({
  state: { phase, retryCount },
  title,
  children,
}: StreamOverlayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isPlaying = phase === 'playing';
  const status = isPlaying ? t('cameras.status.live') : t('cameras.player.connecting');
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.pill}>
        <StatusPill
          label={title ?? status}
          dotColor={isPlaying ? 'danger' : 'textSecondary'}
          isOverImage
        />
      </View>
      {!isPlaying && (
        <View style={styles.progress}>
          <ActivityIndicator accessibilityLabel={status} color={colors.onScrim} />
          {retryCount > 0 && (
            <Text
              variant="caption"
              color="onScrim"
              maxFontSizeMultiplier={RETRY_TEXT_MAX_FONT_SCALE}
              style={styles.retryText}
            >
              {t('cameras.player.retrying', { retryCount, maxRetryCount: MAX_RETRY_COUNT })}
            </Text>
          )}
        </View>
      )}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  pill: {
    position: 'absolute',
    top: spacing.md,
    right: MIN_TOUCH_SIZE + spacing.lg,
    left: spacing.md,
    alignItems: 'flex-start',
  },
  progress: {
    ...corners.sheet,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    backgroundColor: colors.scrim,
  },
  retryText: { flexShrink: 1, marginLeft: spacing.sm, marginRight: spacing.xs },
  buttons: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
  },
}));
