import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/text';
import { DAY_MS, formatClockTime, HOUR_MS } from '@/lib/time';
import { spacing } from '@/theme';

import { HistoryPlot, PLOT_HEIGHT, PLOT_MARGIN } from './history-plot';
import { type ChartPoint, findNearestIndex } from './history-series';

/** A drag shorter than this, in points, is left to the scroll view. */
const SCRUB_THRESHOLD = 6;

interface HistoryChartProps {
  points: ChartPoint[];
  normalMin: number;
}

/** The plot with a scrubber, which rests on the latest reading until the user moves it. */
export function HistoryChart({ points, normalMin }: HistoryChartProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [scrubbedOffsetMs, setScrubbedOffsetMs] = useState<number>();
  const latestOffsetMs = points.at(-1)?.offsetMs ?? 0;
  const offsetMs = scrubbedOffsetMs ?? latestOffsetMs;
  const markedPoint = points[findNearestIndex(points, offsetMs)];
  if (!markedPoint) return null;

  /** At or beyond the latest reading, the scrubber follows new readings again. */
  function moveScrubber(nextOffsetMs: number): void {
    setScrubbedOffsetMs(nextOffsetMs < latestOffsetMs ? Math.max(0, nextOffsetMs) : undefined);
  }

  function scrubTo({ x }: { x: number }): void {
    const plotWidth = width - PLOT_MARGIN.left - PLOT_MARGIN.right;
    moveScrubber(((x - PLOT_MARGIN.left) / plotWidth) * DAY_MS);
  }

  function stepByHour({ nativeEvent }: AccessibilityActionEvent): void {
    moveScrubber(offsetMs + (nativeEvent.actionName === 'increment' ? HOUR_MS : -HOUR_MS));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
      .onUpdate(scrubTo),
    Gesture.Tap().runOnJS(true).onStart(scrubTo),
  );
  const readingText = t('traffic.chart.reading', {
    time: formatClockTime(markedPoint.time),
    minutes: Math.round(markedPoint.minutes),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={t('traffic.chart.label')}
        aria-valuetext={readingText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={stepByHour}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Text variant="captionStrong" color="accent" isTabular isCentred style={styles.reading}>
          {readingText}
        </Text>
        <View style={styles.plot}>
          {width > 0 && (
            <HistoryPlot
              points={points}
              normalMin={normalMin}
              width={width}
              markedPoint={markedPoint}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  reading: { marginTop: spacing.md, marginBottom: -spacing.md },
  plot: { height: PLOT_HEIGHT },
});
