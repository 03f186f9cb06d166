import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, corners, createThemedStyles, floatingShadow, useTheme } from '@/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const ICON_COLORS = {
  plain: 'accent',
  floating: 'accent',
  scrim: 'onScrim',
  filled: 'onAccent',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `floating` lies on a map, and `scrim` on a picture or video. */
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'plain',
  color = ICON_COLORS[variant],
  isDisabled = false,
  isLoading = false,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size={variant === 'plain' ? 24 : 20} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { ...corners.pill, alignItems: 'center', justifyContent: 'center' },
  plain: {},
  floating: { ...floatingShadow, backgroundColor: colors.surfaceRaised },
  scrim: { backgroundColor: colors.scrim },
  filled: { backgroundColor: colors.accent },
}));
