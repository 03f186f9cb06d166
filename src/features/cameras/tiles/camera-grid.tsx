import type { Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { Skeleton } from '@/components/skeleton';
import { useScreenListProps } from '@/components/use-screen-scroll-props';

import type { Camera } from '../camera-rules';
import { CameraTile, TileSkeletons } from './camera-tile';
import { TILE_GAP, useGridLayout } from './use-tile-width';

const SKELETON_TILE_COUNT = 6;
/** Fills the tallest phone. */
const INITIAL_ROW_COUNT = 5;

interface CameraGridProps extends Omit<FlatListProps<Camera>, 'data' | 'renderItem'> {
  ref: Ref<FlatList<Camera>>;
  cameras: Camera[];
}

/** A screen's scrolling grid. Only the tiles near the viewport exist and refresh their stills. */
export function CameraGrid({ cameras, contentContainerStyle, ...props }: CameraGridProps) {
  const listProps = useScreenListProps(contentContainerStyle);
  const { columnCount, tileWidth } = useGridLayout();
  return (
    <FlatList
      // A list cannot change its number of columns.
      key={columnCount}
      {...listProps}
      {...props}
      role="group"
      data={cameras}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 && styles.grid}
      initialNumToRender={INITIAL_ROW_COUNT}
      renderItem={({ item }) => <CameraTile camera={item} width={tileWidth} />}
    />
  );
}

export function CameraGridSkeleton() {
  const { tileWidth } = useGridLayout();
  return (
    <Skeleton style={styles.grid}>
      <TileSkeletons count={SKELETON_TILE_COUNT} width={tileWidth} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
