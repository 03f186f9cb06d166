import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { corners, spacing, useFontScale } from '@/theme';

import type { Camera } from '../camera-rules';
import { describeCamera, formatCategory } from '../camera-text';
import { CameraStill } from './camera-still';

/** At the default font size. With less, the longest name would break beside the still. */
const MIN_WIDTH_FOR_STILL = 240;

interface CameraRowProps {
  camera: Camera;
  /** Shows what pressing the row does. */
  icon: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

export function CameraRow({ camera, icon, isDisabled, onPress }: CameraRowProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isStillShown = width / useFontScale() >= MIN_WIDTH_FOR_STILL;
  return (
    <Touchable
      accessibilityLabel={describeCamera(camera, t)}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {isStillShown && <CameraStill camera={camera} style={styles.still} />}
      <View style={styles.text}>
        <Text variant="label">{camera.name}</Text>
        <Text variant="caption" color="textSecondary">
          {formatCategory(camera, t)} · {t(`cameras.status.${camera.status}`)}
        </Text>
      </View>
      <Icon name={icon} size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  still: { ...corners.badge, width: 76, height: 48 },
  text: { flex: 1 },
});
