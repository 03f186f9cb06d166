import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { SectionHeader } from '@/components/section-header';
import type { Route } from '@/features/routes/route-rules';
import { spacing, useFontScale } from '@/theme';

import { createInvocationId } from './invocation-id';

const BUTTON_BASE_WIDTH = 140;

/** Alphabetical, so that a road's button does not move with the traffic. */
export function RoadPicker({ routes }: { routes: Route[] }) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const names = [...new Set(routes.map((route) => route.name))].sort((left, right) =>
    left.localeCompare(right, 'tr'),
  );
  if (names.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('voice.roadPicker')} />
      <View style={styles.grid}>
        {names.map((name) => (
          <Button
            key={name}
            variant="secondary"
            label={name}
            onPress={() => router.setParams({ name, invocationId: createInvocationId() })}
            style={[styles.button, { flexBasis: BUTTON_BASE_WIDTH * fontScale }]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minHeight: 52, paddingHorizontal: spacing.sm },
});
