import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isAwaitingResponse } from '@/api/freshness';
import { FreshnessPill } from '@/components/freshness-pill';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useRoutes } from '@/features/routes/use-routes';
import { formatLocalDate } from '@/i18n/format';
import { useNow } from '@/lib/use-now';
import { applyOpacity, spacing, themes } from '@/theme';

import { describeCityStatus } from './city-status';

/** The weekday, the age of the traffic data and the city's status, in white. */
export function CityStatusText() {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const { routes, freshness } = useRoutes();
  const { headline, summary } = describeCityStatus(routes, freshness, now, t);
  return (
    <>
      <View style={styles.dateline}>
        <Text variant="label" color="onScrim">
          {t('home.dateline', {
            weekday: formatLocalDate(now, i18n.language, { weekday: 'long' }),
          })}
        </Text>
        <FreshnessPill freshness={freshness} isOverImage />
      </View>
      {isAwaitingResponse(freshness) ? (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock width={180} height={28} style={styles.skeletonBlock} />
          <SkeletonBlock width={150} height={15} style={styles.skeletonBlock} />
        </Skeleton>
      ) : (
        <>
          <Text role="heading" variant="title" color="onScrim">
            {headline}
          </Text>
          <Text color="onScrim">{summary}</Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dateline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: 24,
    marginBottom: spacing.sm,
  },
  skeleton: { gap: spacing.sm, paddingTop: spacing.xs },
  skeletonBlock: { backgroundColor: applyOpacity(themes.dark.colors.onScrim, 0.25) },
});
