import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, MAX_FONT_SCALE, typography, useTheme } from '@/theme';

type Variant = keyof typeof typography;

/** Display sizes are already large, so they scale less than body text, as the system's do. */
const DISPLAY_MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  headline: 1.3,
  title: 1.4,
  value: 1.5,
};

interface TextProps extends NativeTextProps {
  variant?: Variant;
  color?: ColorName;
  isCentred?: boolean;
  /** Equal-width digits, for times and minutes. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentred,
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentred && styles.centred,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
