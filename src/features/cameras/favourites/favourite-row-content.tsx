import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { corners, spacing } from '@/theme';

import type { Camera } from '../camera-rules';
import { formatCategory } from '../camera-text';
import { FavouriteButton } from './favourite-button';
import { CameraStill } from '../tiles/camera-still';

/** On a narrower screen the name needs the width of the still. */
const MIN_WIDTH_FOR_STILL = 360;

interface FavouriteRowContentProps {
  camera: Camera;
  isFirst: boolean;
  /** The alternative to dragging, which screen readers also use. */
  onMoveUp: () => void;
}

export function FavouriteRowContent({ camera, isFirst, onMoveUp }: FavouriteRowContentProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.content}>
      <FavouriteButton camera={camera} />
      {width / fontScale >= MIN_WIDTH_FOR_STILL && (
        <CameraStill camera={camera} style={styles.still} />
      )}
      <View style={styles.text}>
        <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
          {camera.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {formatCategory(camera, t)}
        </Text>
      </View>
      <IconButton
        icon="arrow-up"
        accessibilityLabel={t('cameras.favourites.moveUp', { name: camera.name })}
        isDisabled={isFirst}
        onPress={onMoveUp}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  still: { ...corners.badge, width: 70, height: 44, marginRight: spacing.md },
  text: { flex: 1 },
});
