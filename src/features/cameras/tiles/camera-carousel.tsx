import { ScrollView, StyleSheet } from 'react-native';

import { Skeleton } from '@/components/skeleton';
import { spacing } from '@/theme';

import type { Camera } from '../camera-rules';
import { CameraTile, TileSkeletons } from './camera-tile';
import { TILE_GAP, useCarouselTileWidth } from './use-tile-width';

const SKELETON_TILE_COUNT = 3;

interface CameraCarouselProps {
  accessibilityLabel: string;
  cameras: Camera[];
  formatSubtitle?: (camera: Camera) => string;
  onTouchStart?: () => void;
}

/** A row of tiles that scrolls from one edge of the screen to the other. */
export function CameraCarousel({ cameras, formatSubtitle, ...props }: CameraCarouselProps) {
  const width = useCarouselTileWidth();
  return (
    <ScrollView
      horizontal
      role="group"
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.tiles}
      {...props}
    >
      {cameras.map((camera) => (
        <CameraTile
          key={camera.id}
          camera={camera}
          subtitle={formatSubtitle?.(camera)}
          width={width}
        />
      ))}
    </ScrollView>
  );
}

export function CameraCarouselSkeleton() {
  const width = useCarouselTileWidth();
  return (
    <Skeleton style={[styles.carousel, styles.tiles, styles.clipped]}>
      <TileSkeletons count={SKELETON_TILE_COUNT} width={width} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -spacing.lg },
  tiles: { flexDirection: 'row', gap: TILE_GAP, paddingHorizontal: spacing.lg },
  clipped: { overflow: 'hidden' },
});
