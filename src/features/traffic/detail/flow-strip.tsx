import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { getFlowSegments, type Route } from '@/features/routes/route-rules';
import { useNow } from '@/lib/use-now';
import { corners, flowColors, typography, useFontScale } from '@/theme';

import {
  findEnclosingJunctionNames,
  layOutJunctionLabels,
  measureProgress,
} from './flow-strip-layout';

/** An upper estimate of the mean character width of the footnote style. */
const CHARACTER_WIDTH = 6.8;

/** The route as a straight bar in driving order, coloured by segment. */
export function FlowStrip({ route }: { route: Route }) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const [width, setWidth] = useState(0);
  const segments = getFlowSegments(route, useNow());
  const progress = measureProgress(route.polyline);
  const descriptions = segments.map(({ startIndex, endIndex, level }) =>
    t('traffic.detail.section', {
      ...findEnclosingJunctionNames(route, startIndex, endIndex),
      level: t(`routes.level.${level}`),
    }),
  );
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={descriptions.join('. ')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.bar}>
        {segments.map(({ startIndex, endIndex, level }) => (
          <View
            key={startIndex}
            style={[
              corners.pill,
              {
                flexGrow: (progress[endIndex] ?? 1) - (progress[startIndex] ?? 0),
                backgroundColor: flowColors[level],
              },
            ]}
          />
        ))}
      </View>
      <View style={{ height: typography.footnote.lineHeight * fontScale }}>
        {layOutJunctionLabels(route, width, CHARACTER_WIDTH * fontScale).map(
          ({ name, ...layout }) => (
            <Text
              key={name}
              variant="footnote"
              color="textSecondary"
              numberOfLines={1}
              style={[styles.label, layout]}
            >
              {name}
            </Text>
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, marginBottom: 6 },
  label: { position: 'absolute' },
});
