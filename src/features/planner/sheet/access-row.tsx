import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { formatDistance } from '@/i18n/format';
import { spacing } from '@/theme';

import { getAccessMinutes } from '../plan-rules';
import type { RoutePlan } from '../use-route-plan';

/** The estimated time to and from the main roads, aligned with the leg rows above it. */
export function AccessRow({ plan }: { plan: RoutePlan }) {
  const { t } = useTranslation();
  const minutes = getAccessMinutes(plan);
  const title = t('planner.access.title');
  const subtitle = t('planner.access.subtitle', {
    distance: formatDistance(plan.accessLengthM, t),
  });
  return (
    <View
      accessible
      accessibilityLabel={`${title}, ${subtitle}, ${t('routes.spoken.minutes', { count: minutes })}`}
      style={styles.row}
    >
      <View style={styles.icon}>
        <Icon name="ellipsis-vertical" color="textSecondary" />
      </View>
      <View style={styles.description}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <Text variant="value" isTabular>
        {minutes}
        <Text variant="caption" color="textSecondary">{` ${t('common.units.minuteSymbol')}`}</Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
  },
  icon: { width: spacing.xxl, paddingLeft: spacing.sm },
  description: { flex: 1, paddingRight: spacing.md },
});
