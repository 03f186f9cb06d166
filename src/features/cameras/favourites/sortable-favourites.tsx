import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { View } from 'react-native';

import { setFavourites } from '@/stores/camera-preferences';
import { useFontScale } from '@/theme';

import type { Camera } from '../camera-rules';
import { DraggableRow } from './draggable-row';
import { FavouriteRowContent } from './favourite-row-content';

const ROW_PADDING = 32;
const ROW_TEXT_HEIGHT = 40;

function moveId(ids: string[], movedId: string, index: number): string[] {
  const otherIds = ids.filter((id) => id !== movedId);
  return [...otherIds.slice(0, index), movedId, ...otherIds.slice(index)];
}

export function SortableFavourites({ favourites }: { favourites: Camera[] }) {
  const fontScale = useFontScale();
  const rowHeight = ROW_PADDING + ROW_TEXT_HEIGHT * fontScale;
  const ids = favourites.map(({ id }) => id);
  // The order during a drag. It is stored when the row is dropped.
  const [previewIds, setPreviewIds] = useState<string[] | null>(null);

  function previewMove(cameraId: string, index: number): void {
    void selectionAsync();
    setPreviewIds(moveId(ids, cameraId, index));
  }

  function commitMove(cameraId: string, index: number): void {
    setFavourites(moveId(ids, cameraId, index));
    setPreviewIds(null);
  }

  return (
    <View style={{ height: ids.length * rowHeight }}>
      {favourites.map((camera, index) => (
        <DraggableRow
          key={camera.id}
          handleTestId={`drag-handle-${camera.id}`}
          index={index}
          previewIndex={previewIds?.indexOf(camera.id) ?? index}
          rowCount={ids.length}
          rowHeight={rowHeight}
          onDragOver={(targetIndex) => previewMove(camera.id, targetIndex)}
          onDrop={(targetIndex) => commitMove(camera.id, targetIndex)}
        >
          <FavouriteRowContent
            camera={camera}
            isFirst={index === 0}
            onMoveUp={() => commitMove(camera.id, index - 1)}
          />
        </DraggableRow>
      ))}
    </View>
  );
}
