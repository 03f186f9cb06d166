import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Freshness } from '@/api/freshness';
import { Badge } from '@/components/badge';
import { Separator } from '@/components/card';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Text } from '@/components/text';
import { TravelTimeSkeleton } from '@/features/routes/travel-time-row';
import { formatAge, formatDistance } from '@/i18n/format';
import { formatClockTime, MINUTE_MS } from '@/lib/time';
import { useNow } from '@/lib/use-now';
import { type ColorName, spacing } from '@/theme';

import { getTotalMinutes, hasClosedLeg } from '../plan-rules';
import type { RoutePlan } from '../use-route-plan';

interface PlanSummaryProps {
  plan: RoutePlan;
  freshness: Freshness;
}

/** The collapsed sheet shows only the summary, so its badge also marks a stale plan. */
function describeStatus(
  { plan, freshness }: PlanSummaryProps,
  now: number,
  t: TFunction,
): { label: string; color: ColorName } {
  if (freshness.status === 'stale') {
    const age = formatAge(freshness.updatedAt, now, t);
    return { label: t('common.freshness.stale', { age }), color: 'caution' };
  }
  if (hasClosedLeg(plan)) return { label: t('incidents.type.closure'), color: 'danger' };
  const minutes = getTotalMinutes(plan).delay;
  if (minutes > 0) return { label: t('planner.status.delayed', { minutes }), color: 'warning' };
  if (plan.isEstimate) return { label: t('planner.status.estimate'), color: 'textSecondary' };
  return { label: t('planner.status.onTime'), color: 'success' };
}

export function PlanSummary({ plan, freshness }: PlanSummaryProps) {
  const { t } = useTranslation();
  const now = useNow();
  const totalMinutes = getTotalMinutes(plan).current;
  const status = describeStatus({ plan, freshness }, now, t);
  const caption = t('planner.summary', {
    distance: formatDistance(plan.lengthM, t),
    time: formatClockTime(now + totalMinutes * MINUTE_MS),
  });
  const spokenTotal = t('routes.spoken.minutes', { count: totalMinutes });
  return (
    <View accessible accessibilityLabel={`${spokenTotal}, ${caption}, ${status.label}`}>
      <View style={styles.headline}>
        <Text variant="title" isTabular>
          {totalMinutes}
          <Text color="textSecondary">{` ${t('common.units.minuteSymbol')}`}</Text>
        </Text>
        <Badge {...status} />
      </View>
      <Text variant="caption" color="textSecondary" isTabular>
        {caption}
      </Text>
    </View>
  );
}

export function PlanSkeleton() {
  return (
    <>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width={84} height={32} />
        <SkeletonBlock width={140} height={14} />
      </Skeleton>
      <Separator />
      <TravelTimeSkeleton rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  skeleton: { gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
