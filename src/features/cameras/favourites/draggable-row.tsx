import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/icon';
import { corners, createThemedStyles, MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';

const ROW_GAP = spacing.sm;
const MOVE_DURATION_MS = 180;
/** Shorter than the distance at which the scroll view, or an iOS sheet, takes the touch. */
const ACTIVATION_DISTANCE = 2;

interface DraggableRowProps {
  handleTestId: string;
  /** The stored position, which does not change during a drag. */
  index: number;
  /** The position that the row would have if the current drag ended now. */
  previewIndex: number;
  rowCount: number;
  rowHeight: number;
  onDragOver: (index: number) => void;
  onDrop: (index: number) => void;
  children: ReactNode;
}

/** An absolutely positioned row with a drag handle. */
export function DraggableRow({
  handleTestId,
  index,
  previewIndex,
  rowCount,
  rowHeight,
  onDragOver,
  onDrop,
  children,
}: DraggableRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const dragTop = useSharedValue<number | null>(null);

  function computeTop(translationY: number): number {
    return Math.min(Math.max(index * rowHeight + translationY, 0), (rowCount - 1) * rowHeight);
  }

  function computeTargetIndex(translationY: number): number {
    return Math.round(computeTop(translationY) / rowHeight);
  }

  const dragGesture = Gesture.Pan()
    .withTestId(handleTestId)
    .minDistance(ACTIVATION_DISTANCE)
    .runOnJS(true)
    .onUpdate(({ translationY }) => {
      dragTop.set(computeTop(translationY));
      const targetIndex = computeTargetIndex(translationY);
      if (targetIndex !== previewIndex) onDragOver(targetIndex);
    })
    .onEnd(({ translationY }, isCompleted) => {
      onDrop(isCompleted ? computeTargetIndex(translationY) : index);
      dragTop.set(null);
    });

  const positionStyle = useAnimatedStyle(() => {
    const top = dragTop.get();
    const translateY = top ?? withTiming(previewIndex * rowHeight, { duration: MOVE_DURATION_MS });
    return {
      zIndex: top === null ? 0 : 1,
      borderColor: top === null ? colors.surface : colors.accent,
      transform: [{ translateY }],
    };
  });

  return (
    <Animated.View style={[styles.row, { height: rowHeight - ROW_GAP }, positionStyle]}>
      {children}
      <GestureDetector gesture={dragGesture}>
        <View testID={handleTestId} collapsable={false} style={styles.handle}>
          <Icon name="reorder-three" size={26} color="textSecondary" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    ...corners.card,
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    flexDirection: 'row',
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  handle: { justifyContent: 'center', width: MIN_TOUCH_SIZE, paddingLeft: spacing.xs },
}));
