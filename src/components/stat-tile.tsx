import { StyleSheet, View } from 'react-native';

import { type Freshness, isAwaitingResponse } from '@/api/freshness';
import { MISSING_VALUE } from '@/lib/text';
import { type ColorName, corners, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './icon';
import { Skeleton, SkeletonBlock } from './skeleton';
import { Text } from './text';
import { Touchable } from './touchable';

interface StatTileProps {
  icon: IconName;
  label: string;
  /** Undefined while loading. */
  value: string | undefined;
  color?: ColorName;
  onPress?: () => void;
}

/** A tile has no room for a stale label, so it shows `value` only when all its sources are live. */
export function formatLiveValue(value: string, sources: Freshness[]): string | undefined {
  if (sources.some(isAwaitingResponse)) return undefined;
  return sources.every(({ status }) => status === 'live') ? value : MISSING_VALUE;
}

/** One of a row of equally wide tiles. */
export function StatTile({ icon, label, value, color = 'accent', onPress }: StatTileProps) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      accessibilityLabel={value ? `${label}: ${value}` : label}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.topEdge, { backgroundColor: colors[color] }]} />
      <View style={[styles.content, { backgroundColor: colors.surface }]}>
        <Icon name={icon} size={18} color={color} />
        {value === undefined ? (
          <Skeleton>
            <SkeletonBlock width={36} height={22} />
          </Skeleton>
        ) : (
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
        )}
        <Text variant="footnote" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingTop: 2 },
  topEdge: { ...corners.card, position: 'absolute', top: 0, right: 0, left: 0, height: 28 },
  content: {
    ...corners.card,
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
