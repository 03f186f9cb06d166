import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, useFontScale } from '@/theme';

import { Text } from './text';
import { Touchable } from './touchable';

/** From this font scale, the title itself is nearly as high as a touch target. */
const LARGE_FONT_SCALE = 1.5;
/** Keeps a header that wraps apart from its neighbours. */
const VERTICAL_PADDING = 6;

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  accessory?: ReactNode;
}

export function SectionHeader({ title, action, accessory }: SectionHeaderProps) {
  const isCompact = useFontScale() < LARGE_FONT_SCALE;
  return (
    <View style={[styles.header, isCompact && styles.compact]}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {accessory}
      {action && (
        <Touchable accessibilityLabel={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="captionStrong" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: VERTICAL_PADDING,
  },
  // The negative margin offsets the height that the action's touch target needs.
  compact: { marginVertical: -VERTICAL_PADDING },
  action: { alignItems: 'flex-end', justifyContent: 'center', marginVertical: -VERTICAL_PADDING },
});
