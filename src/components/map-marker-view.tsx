import { StyleSheet, View } from 'react-native';

import {
  applyOpacity,
  type ColorName,
  corners,
  MIN_TOUCH_SIZE,
  spacing,
  themes,
  useTheme,
} from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export type MarkerAppearance =
  | { kind: 'label'; color: ColorName; text: string }
  | { kind: 'pin'; color: ColorName; icon: IconName; isOutlined?: boolean }
  | { kind: 'glyph'; color: ColorName; icon: IconName; rotationDeg: number }
  | { kind: 'dot'; color: ColorName };

/** The content of a map marker, shared by every `MapView` implementation. */
export function MapMarkerView({ appearance }: { appearance: MarkerAppearance }) {
  return (
    <View collapsable={false} style={styles.target}>
      <MarkerShape appearance={appearance} />
    </View>
  );
}

function MarkerShape({ appearance }: { appearance: MarkerAppearance }) {
  const { colors } = useTheme();
  const outlined = { backgroundColor: colors.surface, borderColor: colors[appearance.color] };
  // The light theme's deeper colours keep a white icon legible in both themes.
  const filled = {
    backgroundColor: themes.light.colors[appearance.color],
    borderColor: colors.onBrand,
  };

  switch (appearance.kind) {
    case 'label':
      return (
        <View style={[styles.label, outlined]}>
          <Text variant="badge" color={appearance.color} numberOfLines={1} allowFontScaling={false}>
            {appearance.text}
          </Text>
        </View>
      );
    case 'pin':
      return (
        <View style={[styles.pin, appearance.isOutlined ? [outlined, styles.dashed] : filled]}>
          <Icon
            name={appearance.icon}
            size={14}
            color={appearance.isOutlined ? appearance.color : 'onBrand'}
          />
        </View>
      );
    case 'glyph':
      // Apple Maps ignores a marker's own rotation.
      return (
        <View style={{ transform: [{ rotate: `${appearance.rotationDeg}deg` }] }}>
          <Icon name={appearance.icon} size={28} color={appearance.color} />
        </View>
      );
    case 'dot':
      return (
        <View
          style={[styles.halo, { backgroundColor: applyOpacity(colors[appearance.color], 0.3) }]}
        >
          <View style={[styles.dot, filled]} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  label: { ...corners.badge, borderWidth: 1, paddingHorizontal: spacing.sm, paddingVertical: 3 },
  pin: {
    ...corners.pill,
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderWidth: 2,
  },
  dashed: { borderStyle: 'dashed' },
  halo: { ...corners.pill, padding: 7 },
  dot: { ...corners.pill, width: 16, height: 16, borderWidth: 2 },
});
