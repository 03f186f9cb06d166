import { StyleSheet, View } from 'react-native';

import { corners, floatingShadow, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  isSelected?: boolean;
  isFloating?: boolean;
}

export function Chip({ label, onPress, role = 'button', icon, isSelected, isFloating }: ChipProps) {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onAccent' : 'text';
  const backgroundColor = isSelected ? colors.accent : colors.surfaceRaised;
  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor }, isFloating && floatingShadow]}>
        {icon && <Icon name={icon} size={15} color={foreground} />}
        <Text variant="captionStrong" color={foreground}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    ...corners.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
});
