import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/text';
import { createThemedStyles, spacing } from '@/theme';

import { OpenPageButton } from './open-page-button';
import { StreamPlayer, type StreamPlayerProps } from './stream-player';
import { CameraStill } from '../tiles/camera-still';

export const VIDEO_ASPECT_RATIO = 16 / 9;

interface CameraStreamProps extends Omit<StreamPlayerProps, 'url'> {
  /** The width that the parent gives the frame. Large text in a message can make it higher than a video. */
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** The frame of a camera: its stream or, when it has none, the way to its page. */
export function CameraStream({ camera, width, style, ...playerProps }: CameraStreamProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.frame, { minHeight: width / VIDEO_ASPECT_RATIO }, style]}>
      {camera.streamUrl === null ? (
        <>
          <CameraStill camera={camera} style={StyleSheet.absoluteFill} />
          <View style={styles.pageOffer}>
            <Text color="onScrim" isCentred style={styles.message}>
              {t('cameras.player.pageOnly', { name: camera.name })}
            </Text>
            <OpenPageButton camera={camera} />
          </View>
        </>
      ) : (
        <StreamPlayer camera={camera} url={camera.streamUrl} {...playerProps} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden' },
  pageOffer: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  message: { marginHorizontal: spacing.xxl },
}));
