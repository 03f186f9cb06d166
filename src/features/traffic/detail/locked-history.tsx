import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { openPaywall } from '@/features/premium/open-paywall';
import { HOUR_MS } from '@/lib/time';
import { createThemedStyles, spacing, useTheme } from '@/theme';

import { HistoryPlot, PLOT_HEIGHT } from './history-plot';
import type { ChartPoint } from './history-series';

const PLACEHOLDER_NORMAL_MIN = 10;
const POINTS_PER_HOUR = 4;

function computePeakDelay(hour: number, peakHour: number, peakDelayMin: number): number {
  return peakDelayMin * Math.exp(-((hour - peakHour) ** 2) / 4);
}

/** A morning and an evening peak. The curve is the same for every route. */
const PLACEHOLDER_POINTS = Array.from(
  { length: 24 * POINTS_PER_HOUR + 1 },
  (_, index): ChartPoint => {
    const hour = index / POINTS_PER_HOUR;
    const delayMin = computePeakDelay(hour, 8, 7) + computePeakDelay(hour, 18, 9);
    return { time: '', offsetMs: hour * HOUR_MS, minutes: PLACEHOLDER_NORMAL_MIN + delayMin };
  },
);

/** What a free user sees in place of the chart. It requests no history. */
export function LockedHistory() {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const plotRef = useRef<View>(null);
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.container} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <BlurTargetView ref={plotRef} style={styles.plot}>
          {width > 0 && (
            <HistoryPlot
              points={PLACEHOLDER_POINTS}
              normalMin={PLACEHOLDER_NORMAL_MIN}
              width={width}
            />
          )}
        </BlurTargetView>
        <BlurView
          blurTarget={plotRef}
          blurMethod="dimezisBlurView"
          intensity={20}
          tint={theme.name}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Text variant="label" isCentred>
        {t('premium.lockedChart.message')}
      </Text>
      <Button
        shape="pill"
        icon="lock-open"
        label={t('premium.lockedChart.action')}
        onPress={() => openPaywall('chart')}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: PLOT_HEIGHT + spacing.xxl,
    padding: spacing.md,
  },
  // Android draws the blurred copy over the target, so a transparent target would stay sharp.
  plot: { flex: 1, justifyContent: 'center', backgroundColor: colors.surface },
}));
