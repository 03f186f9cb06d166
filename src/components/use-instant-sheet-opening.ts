import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSED_INDEX = -1;
const INSTANT_ANIMATION = { duration: 0 };

type OpeningProps = Pick<BottomSheetProps, 'animateOnMount' | 'animatedIndex' | 'animationConfigs'>;

/**
 * The props that show a new sheet at its height at once. With `animateOnMount` alone, the library
 * can treat its first layout as a change of snap points, and animate the sheet in from off screen.
 */
export function useInstantSheetOpening(): OpeningProps {
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const [isOpen, setIsOpen] = useState(false);

  useAnimatedReaction(
    () => animatedIndex.get() > CLOSED_INDEX,
    (isOnScreen, wasOnScreen) => {
      if (isOnScreen !== wasOnScreen) scheduleOnRN(setIsOpen, isOnScreen);
    },
  );

  return {
    animateOnMount: false,
    animatedIndex,
    animationConfigs: isOpen ? undefined : INSTANT_ANIMATION,
  };
}
