import { View } from 'react-native';

import { applyOpacity, type ColorName, corners, useTheme } from '@/theme';

import type { IconName } from './icon';
import { ListRow } from './list-row';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: ColorName;
  onPress?: () => void;
}

export function Banner({ message, color = 'accent', ...row }: BannerProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-live="polite"
      style={[corners.card, { backgroundColor: applyOpacity(colors[color]) }]}
    >
      <ListRow subtitle={message} iconColor={color} {...row} />
    </View>
  );
}
