import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { SkeletonBlock } from '@/components/skeleton';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { corners, createThemedStyles, spacing, typography } from '@/theme';

import type { Camera } from '../camera-rules';
import { describeCamera, formatCategory } from '../camera-text';
import { FavouriteButton } from '../favourites/favourite-button';
import { openCamera } from '../open-camera';
import { CameraStill } from './camera-still';

const STILL_ASPECT_RATIO = 1.6;
const CAPTION_PADDING = 9;
const DOT_COLORS = {
  live: 'danger',
  online: 'success',
  offline: 'textSecondary',
  pageOnly: 'accent',
} as const;

/** The height at the default font size, for views that stand where a tile will appear. */
export function computeTileHeight(width: number): number {
  const textHeight = typography.label.lineHeight + typography.caption.lineHeight;
  return width / STILL_ASPECT_RATIO + textHeight + 2 * CAPTION_PADDING;
}

interface CameraTileProps {
  camera: Camera;
  /** Defaults to the category. */
  subtitle?: string;
  /** Defaults to the parent's width. */
  width?: number;
}

export function CameraTile({ camera, subtitle, width }: CameraTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderStatus(isThumbnailShown: boolean) {
    if (camera.status === 'unconfirmed') return null;
    const status = camera.status === 'online' && isThumbnailShown ? 'live' : camera.status;
    return (
      <>
        {status === 'offline' && (
          <View style={styles.offlineIcon}>
            <Icon name="videocam-off" size={26} color="onScrim" />
          </View>
        )}
        <View style={styles.pill}>
          <StatusPill
            label={t(`cameras.status.${status}`)}
            dotColor={DOT_COLORS[status]}
            isOverImage
          />
        </View>
      </>
    );
  }

  // The heart is a sibling of the tile's button, because screen readers skip a nested control.
  return (
    <View style={[styles.tile, { width }]}>
      <Touchable
        accessibilityLabel={describeCamera(camera, t, subtitle)}
        onPress={() => openCamera(camera.id)}
      >
        <CameraStill camera={camera} style={styles.still} renderOverlay={renderStatus} />
        <View style={styles.caption}>
          <Text variant="label" numberOfLines={1}>
            {camera.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle ?? formatCategory(camera, t)}
          </Text>
        </View>
      </Touchable>
      <View style={styles.favourite}>
        <FavouriteButton camera={camera} isOverImage />
      </View>
    </View>
  );
}

export function TileSkeletons({ count, width }: { count: number; width: number }) {
  return Array.from({ length: count }, (_, index) => (
    <SkeletonBlock
      key={index}
      width={width}
      height={computeTileHeight(width)}
      style={corners.card}
    />
  ));
}

const useStyles = createThemedStyles((colors) => ({
  tile: { ...corners.card, overflow: 'hidden', backgroundColor: colors.surface },
  still: { aspectRatio: STILL_ASPECT_RATIO, alignItems: 'center', justifyContent: 'center' },
  offlineIcon: { marginTop: spacing.xl, opacity: 0.8 },
  pill: {
    position: 'absolute',
    top: 10,
    right: 34,
    left: 6,
    alignItems: 'flex-start',
  },
  favourite: { position: 'absolute', top: 0, right: 0 },
  caption: { paddingHorizontal: spacing.md, paddingVertical: CAPTION_PADDING },
}));
