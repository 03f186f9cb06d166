import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Freshness } from '@/api/freshness';
import { Badge } from '@/components/badge';
import { Card, CardBody } from '@/components/card';
import { FreshnessPill } from '@/components/freshness-pill';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import {
  getFlowLevel,
  getRouteMinutes,
  LEVEL_TEXT_COLORS,
  type Route,
} from '@/features/routes/route-rules';
import { formatDistance } from '@/i18n/format';
import { MISSING_VALUE } from '@/lib/text';
import { useNow } from '@/lib/use-now';
import { spacing } from '@/theme';

import { FlowStrip } from './flow-strip';
import { RouteMap } from './route-map';

const TREND_ICONS = {
  rising: 'trending-up',
  falling: 'trending-down',
  steady: 'arrow-forward',
} as const;

interface RouteSummaryCardProps {
  route: Route;
  freshness: Freshness;
}

export function RouteSummaryCard({ route, freshness }: RouteSummaryCardProps) {
  const { t } = useTranslation();
  const now = useNow();
  const minutes = getRouteMinutes(route);
  const levelLabel = t(`routes.level.${route.level ?? 'unknown'}`);
  return (
    <Card>
      <RouteMap route={route} />
      <CardBody>
        <View>
          <View style={styles.line}>
            <Text variant="headline" color={minutes ? 'text' : 'textSecondary'} isTabular>
              {minutes?.current ?? MISSING_VALUE}
              <Text
                variant="section"
                color="textSecondary"
                style={styles.unit}
              >{` ${t('common.units.minuteSymbol')}`}</Text>
            </Text>
            <View style={styles.level}>
              <Badge
                color={LEVEL_TEXT_COLORS[getFlowLevel(route, now)]}
                label={
                  minutes?.delay
                    ? `${levelLabel} · ${t('routes.delay', { minutes: minutes.delay })}`
                    : levelLabel
                }
              />
              {route.trend && freshness.status === 'live' && (
                <View style={styles.line}>
                  <Icon name={TREND_ICONS[route.trend]} size={14} color="textSecondary" />
                  <Text variant="footnote" color="textSecondary">
                    {t(`traffic.detail.trend.${route.trend}`)}
                  </Text>
                </View>
              )}
            </View>
          </View>
          <View style={styles.line}>
            <Text variant="caption" color="textSecondary">
              {t('traffic.detail.normal', {
                minutes: Math.round(route.normalMin),
                length: formatDistance(route.lengthM, t),
              })}
            </Text>
            {minutes && <FreshnessPill freshness={freshness} />}
          </View>
        </View>
        <FlowStrip route={route} />
      </CardBody>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  unit: { letterSpacing: 0 },
  level: { alignItems: 'flex-end', gap: spacing.xs },
});
