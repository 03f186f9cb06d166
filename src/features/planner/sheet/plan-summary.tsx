import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Separator } from '@/components/card';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/skeleton';
import { Text } from '@/components/text';
import { formatDistance } from '@/i18n/format';
import { formatClockTime, MINUTE_MS } from '@/lib/time';
import { useNow } from '@/lib/use-now';
import { type ColorName, spacing } from '@/theme';

import { getTotalMinutes } from '../plan-rules';
import type { RoutePlan } from '../use-route-plan';

function describeStatus(plan: RoutePlan, t: TFunction): { label: string; color: ColorName } {
  const { delay } = getTotalMinutes(plan);
  if (plan.legs.some((leg) => leg.isClosed))
    return { label: t('incidents.type.closure'), color: 'danger' };
  if (delay > 0)
    return { label: t('planner.status.delayed', { minutes: delay }), color: 'warning' };
  if (plan.isEstimate) return { label: t('planner.status.estimate'), color: 'textSecondary' };
  return { label: t('planner.status.onTime'), color: 'success' };
}

export function PlanSummary({ plan }: { plan: RoutePlan }) {
  const { t } = useTranslation();
  const now = useNow();
  const totalMinutes = getTotalMinutes(plan).current;
  const status = describeStatus(plan, t);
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
        <SkeletonBlock width={84} height={22} />
        <SkeletonBlock width={140} height={12} />
      </Skeleton>
      <Separator />
      <SkeletonRows rowCount={3} />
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
