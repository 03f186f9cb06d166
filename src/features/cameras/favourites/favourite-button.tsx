import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Touchable } from '@/components/touchable';
import { toggleFavourite, useCameraPreferencesStore } from '@/stores/camera-preferences';
import { corners, createThemedStyles } from '@/theme';

import type { Camera } from '../camera-rules';

interface FavouriteButtonProps {
  camera: Camera;
  /** Draws a small disc inside the touch target, so that the heart covers little of a tile. */
  isOverImage?: boolean;
}

export function FavouriteButton({ camera, isOverImage }: FavouriteButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFavourite = useCameraPreferencesStore((state) => state.favourites.includes(camera.id));
  const icon = isFavourite ? 'heart' : 'heart-outline';
  const label = t(`cameras.favourites.${isFavourite ? 'remove' : 'add'}`, { name: camera.name });
  const handlePress = () => toggleFavourite(camera.id);

  if (!isOverImage)
    return <IconButton icon={icon} accessibilityLabel={label} onPress={handlePress} />;
  return (
    <Touchable accessibilityLabel={label} onPress={handlePress} style={styles.target}>
      <View style={styles.disc}>
        <Icon name={icon} size={17} color="onScrim" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    ...corners.pill,
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    backgroundColor: colors.scrim,
  },
}));
