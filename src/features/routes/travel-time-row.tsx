import { router } from 'expo-router';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Icon, type IconName } from '@/components/icon';
import { SkeletonRows } from '@/components/skeleton';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { type ColorName, corners, flowColors, spacing, useFontScale } from '@/theme';

import { type DisplayedMinutes, type FlowLevel, LEVEL_TEXT_COLORS } from './route-rules';
import { describeMinutes } from './route-text';

const INLINE_ROW_HEIGHT = 66;
/** The height of a row with its badge beneath the names, at the default font size. */
const STACKED_ROW_HEIGHT = 80;
/** The screen widths that the layouts need, at the default font size. */
const MIN_LAYOUT_WIDTHS = { inline: 340, badgeBelow: 220 };

/** As the text gets less room, the badge and then the minutes go beneath the names. */
function useRowLayout(): 'inline' | 'badgeBelow' | 'minutesBelow' {
  const width = useWindowDimensions().width / useFontScale();
  if (width >= MIN_LAYOUT_WIDTHS.inline) return 'inline';
  return width >= MIN_LAYOUT_WIDTHS.badgeBelow ? 'badgeBelow' : 'minutesBelow';
}

interface TravelTimeRowProps {
  /** The route whose detail screen the row opens. */
  routeId: string;
  title: string;
  /** An icon after the title, with its spoken label. */
  titleMark?: { icon: IconName; label: string };
  subtitle: string;
  level: FlowLevel;
  badgeLabel: string;
  minutes: DisplayedMinutes | null;
}

/** Takes displayed values only, so a refresh renders it only when what it shows has changed. */
export const TravelTimeRow = memo(function TravelTimeRow({
  routeId,
  title,
  titleMark,
  subtitle,
  level,
  badgeLabel,
  minutes,
}: TravelTimeRowProps) {
  const { t } = useTranslation();
  const layout = useRowLayout();
  const color = LEVEL_TEXT_COLORS[level];
  const minutesColumn = minutes && <MinutesColumn minutes={minutes} color={color} />;
  const labelParts = [
    title,
    subtitle,
    minutes && describeMinutes(minutes, t),
    badgeLabel,
    titleMark?.label,
  ];
  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/routes/[id]', params: { id: routeId } })}
      style={styles.row}
    >
      <View style={[styles.levelBar, { backgroundColor: flowColors[level] }]} />
      <View style={layout === 'inline' ? styles.inlineDescription : styles.stackedDescription}>
        <View style={layout === 'inline' ? styles.inlineNames : styles.stackedNames}>
          <View style={styles.titleLine}>
            <Text variant="label" style={styles.title}>
              {title}
            </Text>
            {titleMark && <Icon name={titleMark.icon} size={13} />}
          </View>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        <View style={layout === 'minutesBelow' && styles.badgeLine}>
          <Badge label={badgeLabel} color={color} />
          {layout === 'minutesBelow' && minutesColumn}
        </View>
      </View>
      {layout !== 'minutesBelow' && minutesColumn}
    </Touchable>
  );
}, isDeepEqual);

function MinutesColumn({ minutes, color }: { minutes: DisplayedMinutes; color: ColorName }) {
  const { t } = useTranslation();
  return (
    <View style={styles.minutes}>
      <Text variant="value" isTabular>
        {minutes.current}
        <Text variant="caption" color="textSecondary">{` ${t('common.units.minuteSymbol')}`}</Text>
      </Text>
      <Text variant="badge" color={minutes.delay > 0 ? color : 'textSecondary'} isTabular>
        {minutes.delay > 0 ? t('routes.delay', { minutes: minutes.delay }) : t('routes.noDelay')}
      </Text>
    </View>
  );
}

export function TravelTimeSkeleton({ rowCount }: { rowCount: number }) {
  const fontScale = useFontScale();
  const rowHeight =
    useRowLayout() === 'inline' ? INLINE_ROW_HEIGHT : STACKED_ROW_HEIGHT * fontScale;
  return <SkeletonRows rowCount={rowCount} rowHeight={rowHeight} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: INLINE_ROW_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  levelBar: { ...corners.pill, width: 4, height: 36 },
  inlineDescription: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  inlineNames: { flex: 1 },
  stackedDescription: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  stackedNames: { alignSelf: 'stretch' },
  badgeLine: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'space-between',
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  minutes: { alignItems: 'flex-end', minWidth: 54 },
});
