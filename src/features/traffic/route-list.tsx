import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Freshness } from '@/api/freshness';
import { Card, SeparatedRows, Separator } from '@/components/card';
import { FreshnessPill } from '@/components/freshness-pill';
import { IconButton } from '@/components/icon-button';
import { QueryContent } from '@/components/query-content';
import { SectionHeader } from '@/components/section-header';
import { StaleBanner } from '@/components/stale-banner';
import { RouteRow } from '@/features/routes/route-row';
import { TravelTimeSkeleton } from '@/features/routes/travel-time-row';
import { useRoutes } from '@/features/routes/use-routes';
import { spacing, useTheme } from '@/theme';

interface RouteListHeaderProps {
  freshness: Freshness;
  /** The row of the item that is selected on the map. */
  selectedRow: ReactNode;
  onClearSelection: () => void;
}

export function RouteListHeader({
  freshness,
  selectedRow,
  onClearSelection,
}: RouteListHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      {selectedRow !== null && (
        <>
          <SectionHeader
            title={t('traffic.selection.title')}
            accessory={
              <IconButton
                icon="close"
                accessibilityLabel={t('traffic.selection.clear')}
                onPress={onClearSelection}
                style={styles.clearButton}
              />
            }
          />
          <Card style={[styles.selection, { borderColor: colors.accent }]}>{selectedRow}</Card>
        </>
      )}
      <SectionHeader
        title={t('traffic.listTitle')}
        accessory={<FreshnessPill freshness={freshness} />}
      />
    </View>
  );
}

export function RouteList() {
  const { t } = useTranslation();
  const { query, freshness } = useRoutes();
  return (
    <>
      <StaleBanner freshness={freshness} style={styles.banner} />
      <Separator />
      <QueryContent query={query} skeleton={<TravelTimeSkeleton rowCount={6} />}>
        {({ items }) => (
          <View role="group" accessibilityLabel={t('traffic.listTitle')}>
            <SeparatedRows>
              {items.map((route) => (
                <RouteRow key={route.id} route={route} />
              ))}
            </SeparatedRows>
          </View>
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginVertical: -spacing.xs },
  // Aligns the icon, instead of its touch target, with the card's edge.
  clearButton: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  selection: { borderWidth: 1.5 },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
