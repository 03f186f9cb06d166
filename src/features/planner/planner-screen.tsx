import { LinearGradient } from 'expo-linear-gradient';
import { Stack } from 'expo-router';
import { useHeaderHeight } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, spacing, useTheme } from '@/theme';

import { EndpointCard } from './endpoint-card';
import { resetJourney } from './journey-store';
import { PlannerMap } from './planner-map';
import { PlannerSheet } from './sheet/planner-sheet';
import { useJourney } from './use-journey';
import { useRoutePlan } from './use-route-plan';

const SHEET_HEIGHT_FRACTION = 0.48;
const ENDPOINT_CARD_HEIGHT = 101;

export function PlannerScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const sheetHeight = useWindowDimensions().height * SHEET_HEIGHT_FRACTION;
  const [coveredHeight, setCoveredHeight] = useState(sheetHeight + insets.bottom);
  const journey = useJourney();
  const query = useRoutePlan(journey);

  useEffect(() => resetJourney, []);

  return (
    <View style={styles.screen}>
      <Stack.Screen options={{ title: t('planner.title'), headerTransparent: true }} />
      <PlannerMap
        journey={journey}
        plan={query.data?.plan}
        padding={{
          top: headerHeight + ENDPOINT_CARD_HEIGHT + spacing.xxl,
          right: spacing.xl,
          bottom: coveredHeight + spacing.xl,
          left: spacing.xl,
        }}
      />
      {/* Keeps the title legible over the map's own labels. */}
      <LinearGradient
        colors={[applyOpacity(colors.background, 0.8), applyOpacity(colors.background, 0)]}
        style={[styles.topOverlay, { paddingTop: headerHeight }]}
      >
        <EndpointCard />
      </LinearGradient>
      <PlannerSheet
        journey={journey}
        query={query}
        restingHeight={sheetHeight}
        topInset={headerHeight}
        onCoveredHeightChange={setCoveredHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  topOverlay: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
});
