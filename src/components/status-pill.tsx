import { StyleSheet, View } from 'react-native';

import { type ColorName, corners, spacing, themes, useTheme } from '@/theme';

import { Text } from './text';

interface StatusPillProps {
  label: string;
  dotColor: ColorName;
  /** For a pill that lies on a picture or video. */
  isOverImage?: boolean;
}

export function StatusPill({ label, dotColor, isOverImage }: StatusPillProps) {
  const theme = useTheme();
  const { colors } = isOverImage ? themes.dark : theme;
  return (
    <View
      style={[styles.pill, { backgroundColor: isOverImage ? colors.scrim : colors.surfaceRaised }]}
    >
      <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
      <Text
        variant="footnote"
        color={isOverImage ? 'onScrim' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...corners.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  dot: { ...corners.pill, width: 7, height: 7 },
  label: { flexShrink: 1 },
});
