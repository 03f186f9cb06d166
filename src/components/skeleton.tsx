import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { corners, createThemedStyles, spacing } from '@/theme';

import { SeparatedRows } from './card';

const pulseAnimation = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Pulses its `SkeletonBlock` children, and reads as one loading indicator. */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel={t('common.loading')}
      style={[style, !isMotionReduced && pulseAnimation]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonBlock({ width, height, style }: SkeletonBlockProps) {
  return <View style={[useStyles().block, { width, height }, style]} />;
}

/** Rows with two lines of text and a trailing value. */
export function SkeletonRows({
  rowCount,
  rowHeight = 66,
}: {
  rowCount: number;
  rowHeight?: number;
}) {
  const styles = useStyles();
  return (
    <Skeleton>
      <SeparatedRows>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={[styles.row, { height: rowHeight }]}>
            <View style={styles.lines}>
              <SkeletonBlock width="50%" height={14} />
              <SkeletonBlock width="35%" height={11} />
            </View>
            <SkeletonBlock width={56} height={28} />
          </View>
        ))}
      </SeparatedRows>
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { ...corners.badge, backgroundColor: colors.separator },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
}));
