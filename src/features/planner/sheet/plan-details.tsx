import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Freshness } from '@/api/freshness';
import { Banner } from '@/components/banner';
import { SeparatedRows, Separator } from '@/components/card';
import { QueryContent } from '@/components/query-content';
import { StaleBanner } from '@/components/stale-banner';
import type { Route } from '@/features/routes/route-rules';
import { formatDirection } from '@/features/routes/route-text';
import { TravelTimeRow, TravelTimeSkeleton } from '@/features/routes/travel-time-row';
import { useRoutes } from '@/features/routes/use-routes';
import { spacing } from '@/theme';

import { getAccessMinutes, getLegLevel, getLegMinutes, hasClosedLeg } from '../plan-rules';
import type { RoutePlan, RoutePlanLeg } from '../use-route-plan';
import { AccessRow } from './access-row';

/** The plan's warnings, then the rows whose minutes add up to its total. */
export function PlanDetails({ plan, freshness }: { plan: RoutePlan; freshness: Freshness }) {
  const { t } = useTranslation();
  const routesQuery = useRoutes().query;
  return (
    <>
      <StaleBanner freshness={freshness} style={styles.banner} />
      {hasClosedLeg(plan) && (
        <View style={styles.banner}>
          <Banner
            icon="remove-circle"
            color="danger"
            title={t('planner.closed.title')}
            message={t('planner.closed.message')}
          />
        </View>
      )}
      {plan.isEstimate && (
        <View style={styles.banner}>
          <Banner
            icon="time"
            color="caution"
            title={t('planner.estimate.title')}
            message={t('planner.estimate.message')}
          />
        </View>
      )}
      <Separator />
      <QueryContent
        query={routesQuery}
        skeleton={<TravelTimeSkeleton rowCount={plan.legs.length} />}
      >
        {({ items }) => (
          <View role="group" accessibilityLabel={t('planner.legs')}>
            <SeparatedRows>
              {plan.legs.map((leg, index) => (
                <LegRow key={index} leg={leg} route={items.find(({ id }) => id === leg.routeId)} />
              ))}
              {getAccessMinutes(plan) > 0 && <AccessRow plan={plan} />}
            </SeparatedRows>
          </View>
        )}
      </QueryContent>
    </>
  );
}

/** `route` is undefined when the server has added it since the route list was cached. */
function LegRow({ leg, route }: { leg: RoutePlanLeg; route: Route | undefined }) {
  const { t } = useTranslation();
  const level = getLegLevel(leg);
  return (
    <TravelTimeRow
      routeId={leg.routeId}
      title={route?.name ?? t('planner.unnamedRoad')}
      subtitle={route ? formatDirection(route) : ''}
      level={level}
      badgeLabel={leg.isClosed ? t('planner.closed.badge') : t(`routes.level.${level}`)}
      minutes={getLegMinutes(leg)}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
