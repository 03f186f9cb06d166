import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/skeleton';

import type { Camera } from '../camera-rules';
import { CameraTile, TileSkeletons } from './camera-tile';
import { TILE_GAP, useGridTileWidth } from './use-tile-width';

const SKELETON_TILE_COUNT = 6;

interface CameraGridProps {
  accessibilityLabel: string;
  cameras: Camera[];
}

export function CameraGrid({ accessibilityLabel, cameras }: CameraGridProps) {
  const width = useGridTileWidth();
  return (
    <View role="group" accessibilityLabel={accessibilityLabel} style={styles.grid}>
      {cameras.map((camera) => (
        <CameraTile key={camera.id} camera={camera} width={width} />
      ))}
    </View>
  );
}

export function CameraGridSkeleton() {
  const width = useGridTileWidth();
  return (
    <Skeleton style={styles.grid}>
      <TileSkeletons count={SKELETON_TILE_COUNT} width={width} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
