import { router } from 'expo-router';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { corners, flowColors, spacing, useFontScale } from '@/theme';

import { type DisplayedMinutes, type FlowLevel, LEVEL_TEXT_COLORS } from './route-rules';
import { describeMinutes } from './route-text';

/** On a narrower screen, or with larger text, the badge goes beneath the names. */
const MIN_WIDTH_FOR_INLINE_BADGE = 340;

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
  const { width } = useWindowDimensions();
  const isBadgeInline = width / useFontScale() >= MIN_WIDTH_FOR_INLINE_BADGE;
  const color = LEVEL_TEXT_COLORS[level];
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
      <View style={isBadgeInline ? styles.inlineDescription : styles.stackedDescription}>
        <View style={isBadgeInline ? styles.inlineNames : styles.stackedNames}>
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
        <Badge label={badgeLabel} color={color} />
      </View>
      {minutes && (
        <View style={styles.minutes}>
          <Text variant="value" isTabular>
            {minutes.current}
            <Text
              variant="caption"
              color="textSecondary"
            >{` ${t('common.units.minuteSymbol')}`}</Text>
          </Text>
          <Text variant="badge" color={minutes.delay > 0 ? color : 'textSecondary'} isTabular>
            {minutes.delay > 0
              ? t('routes.delay', { minutes: minutes.delay })
              : t('routes.noDelay')}
          </Text>
        </View>
      )}
    </Touchable>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 66,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  levelBar: { ...corners.pill, width: 4, height: 36 },
  inlineDescription: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  inlineNames: { flex: 1 },
  stackedDescription: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  stackedNames: { alignSelf: 'stretch' },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  minutes: { alignItems: 'flex-end', minWidth: 54 },
});
