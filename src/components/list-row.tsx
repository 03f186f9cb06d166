import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing, useFontScale } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const DEFAULT_MIN_TEXT_WIDTH = 100;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shown after the text. It wraps below the text when the row is too narrow for both. */
  accessory?: ReactNode;
  /** At the default font size. An accessory that leaves the text less than this wraps. */
  minTextWidth?: number;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Defaults to the title and the subtitle. */
  accessibilityLabel?: string;
}

/** A row of a card. With an icon and no subtitle it is the card's header. */
export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  accessory,
  minTextWidth = DEFAULT_MIN_TEXT_WIDTH,
  onPress,
  accessibilityLabel,
}: ListRowProps) {
  const fontScale = useFontScale();
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>
          <Text variant="label">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {accessory}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View
        accessible={accessibilityLabel !== undefined}
        accessibilityLabel={accessibilityLabel}
        style={styles.row}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? (subtitle ? `${title}, ${subtitle}` : title)}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 46,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
