import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/text';
import {
  getFlowLevel,
  getRouteMinutes,
  hasFreshReading,
  LEVEL_TEXT_COLORS,
  type Route,
} from '@/features/routes/route-rules';
import { formatDirection } from '@/features/routes/route-text';
import { corners, createThemedStyles, floatingShadow, flowColors, spacing } from '@/theme';

export const ROUTE_CARD_HEIGHT = 48;

/** The phone's font size does not apply to the car's screen. */
const SINGLE_LINE = { allowFontScaling: false, numberOfLines: 1 };

export function RouteCard({ route, now }: { route: Route; now: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const minutes = getRouteMinutes(route);
  if (!minutes) return null;

  const level = getFlowLevel(route, now);
  const isFresh = hasFreshReading(route, now);
  const delayText =
    minutes.delay > 0 ? t('routes.delay', { minutes: minutes.delay }) : t('routes.noDelay');
  return (
    <View style={styles.card}>
      <View style={[styles.levelBar, { backgroundColor: flowColors[level] }]} />
      <View style={styles.names}>
        <Text variant="captionStrong" {...SINGLE_LINE}>
          {route.name}
        </Text>
        <Text variant="footnote" color="textSecondary" {...SINGLE_LINE}>
          {formatDirection(route)}
        </Text>
      </View>
      <View style={styles.minutes}>
        <Text variant="figure" color={isFresh ? 'text' : 'textSecondary'} {...SINGLE_LINE}>
          {t('common.units.minutes', { value: minutes.current })}
        </Text>
        <Text
          variant="badge"
          color={isFresh ? LEVEL_TEXT_COLORS[level] : 'textSecondary'}
          {...SINGLE_LINE}
        >
          {isFresh ? delayText : t('car.oldReading')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    ...corners.button,
    ...floatingShadow,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 240,
    height: ROUTE_CARD_HEIGHT,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surfaceRaised,
  },
  levelBar: { ...corners.pill, width: 4, height: 30 },
  names: { flexGrow: 1, flexShrink: 1 },
  minutes: { alignItems: 'flex-end' },
}));
