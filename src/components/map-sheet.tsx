import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corners, createThemedStyles, floatingShadow, spacing, useFontScale } from '@/theme';

import { Touchable } from './touchable';
import { useInstantSheetOpening } from './use-instant-sheet-opening';

const DEFAULT_COLLAPSED_HEIGHT = 68;
const RESTING_INDEX = 1;
const EXPANDED_INDEX = 2;
/** The distances from the top of the screen between which the controls fade in. */
const CONTROLS_FADE_RANGE = { start: 180, length: 60 };

export interface MapSheetHandle {
  snapToRestingHeight: () => void;
}

export interface MapSheetProps {
  ref?: Ref<MapSheetHandle>;
  /** The height at which the sheet opens, without the bottom inset. */
  restingHeight: number;
  /** The height of the collapsed sheet, without the footer and the bottom inset. */
  collapsedHeight?: number;
  /** Where the expanded sheet stops. Defaults to just below the status bar. */
  topInset?: number;
  /** Floats on the map, and follows the sheet's top edge. */
  controls?: ReactNode;
  /** Stays visible when the sheet is collapsed. */
  header: ReactNode;
  children: ReactNode;
  /** Stays at the bottom of the screen at every height of the sheet. */
  footer?: ReactNode;
  /** Receives the height of the map that is covered, with the inset, while the map is in view. */
  onCoveredHeightChange?: (height: number) => void;
}

/** A draggable, scrolling sheet over a full-screen map. */
export function MapSheet({
  ref,
  restingHeight,
  collapsedHeight,
  topInset,
  controls,
  header,
  children,
  footer,
  onCoveredHeightChange,
}: MapSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A covered screen can have no height, which makes the library collapse the sheet. The sheet is
  // unmounted for that time, and returns at the `index` that it had while the screen was focused.
  const isFocused = useIsFocused();
  const [hasHeight, setHasHeight] = useState(true);
  const [index, setIndex] = useState(RESTING_INDEX);
  const sheetRef = useRef<BottomSheet>(null);
  const openingProps = useInstantSheetOpening();
  const sheetTop = useSharedValue(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = footer ? footerHeight : insets.bottom;
  const fontScale = useFontScale();
  const headerHeight = collapsedHeight ?? DEFAULT_COLLAPSED_HEIGHT * fontScale;
  const heights = [headerHeight + bottomInset, restingHeight + insets.bottom];

  function recordIndex(nextIndex: number): void {
    setIndex(nextIndex);
    const height = heights[nextIndex];
    if (height !== undefined) onCoveredHeightChange?.(height);
  }

  useImperativeHandle(ref, () => ({
    snapToRestingHeight() {
      recordIndex(RESTING_INDEX);
      // `index` is still `RESTING_INDEX` while the sheet moves away from it.
      sheetRef.current?.snapToIndex(RESTING_INDEX);
    },
  }));

  const controlsStyle = useAnimatedStyle(() => {
    const opacity = Math.min(
      1,
      Math.max(0, (sheetTop.get() - CONTROLS_FADE_RANGE.start) / CONTROLS_FADE_RANGE.length),
    );
    // Invisible controls stay off screen, where they cannot be pressed.
    return { opacity, transform: [{ translateY: opacity > 0 ? sheetTop.get() : 0 }] };
  });

  function handleChange(nextIndex: number): void {
    if (isFocused) recordIndex(nextIndex);
  }

  return (
    <View
      style={styles.container}
      onLayout={(event) => setHasHeight(event.nativeEvent.layout.height > 0)}
    >
      <Animated.View style={[styles.controls, controlsStyle]}>{controls}</Animated.View>
      {hasHeight && (
        <BottomSheet
          {...openingProps}
          ref={sheetRef}
          // An accessible sheet would be one element, and hide its rows from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          index={index}
          snapPoints={[...heights, '100%']}
          topInset={topInset ?? insets.top + spacing.sm}
          enableDynamicSizing={false}
          animatedPosition={sheetTop}
          handleComponent={null}
          backgroundComponent={null}
          style={styles.sheet}
          onChange={handleChange}
        >
          <View style={styles.header}>
            {header}
            <Touchable
              accessibilityLabel={t('common.resizeSheet')}
              aria-expanded={index === EXPANDED_INDEX}
              onPress={() => setIndex(index === RESTING_INDEX ? EXPANDED_INDEX : RESTING_INDEX)}
              style={styles.handle}
            >
              <View style={styles.handleBar} />
            </Touchable>
          </View>
          <BottomSheetScrollView
            contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}
          >
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      )}
      {footer && (
        <View
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  controls: { position: 'absolute', right: 0, bottom: '100%', left: 0, pointerEvents: 'box-none' },
  sheet: {
    ...corners.sheet,
    ...floatingShadow,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.md },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
  handle: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    alignItems: 'center',
    paddingTop: spacing.sm,
  },
  handleBar: {
    ...corners.pill,
    width: 36,
    height: 5,
    opacity: 0.4,
    backgroundColor: colors.textSecondary,
  },
}));
