import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toLocalDate } from '@/lib/time';
import { useNow } from '@/lib/use-now';
import { applyOpacity, spacing, themes, useTheme } from '@/theme';
import dayImage from '@assets/images/hero-day.webp';
import eveningImage from '@assets/images/hero-evening.webp';
import morningImage from '@assets/images/hero-morning.webp';
import nightImage from '@assets/images/hero-night.webp';

import { CityStatusText } from './city-status-text';

const HEADER_HEIGHT = 272;
/** How far the next card overlaps the illustration. */
const OVERLAP = 52;
/** `text` gives white text a contrast of 4.5:1 on the brightest sky. */
const SHADE_COLORS = {
  top: applyOpacity(themes.dark.colors.background, 0.35),
  text: applyOpacity(themes.dark.colors.background, 0.55),
  clear: applyOpacity(themes.dark.colors.background, 0),
};

function selectIllustration(now: number): number {
  const hour = toLocalDate(now).getHours();
  if (hour < 6 || hour >= 20) return nightImage;
  if (hour < 10) return morningImage;
  return hour < 17 ? dayImage : eveningImage;
}

export function HomeHeader() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const now = useNow();
  return (
    <View style={[styles.header, { minHeight: HEADER_HEIGHT + insets.top }]}>
      <Image
        source={selectIllustration(now)}
        contentPosition="bottom"
        style={StyleSheet.absoluteFill}
      />
      {/* The shade contains the text, so it follows the status bar's height and the font size. */}
      <LinearGradient
        colors={[SHADE_COLORS.top, SHADE_COLORS.text]}
        style={[styles.shade, { paddingTop: insets.top + spacing.lg }]}
      >
        <CityStatusText />
      </LinearGradient>
      <LinearGradient colors={[SHADE_COLORS.text, SHADE_COLORS.clear]} style={styles.shadeEnd} />
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), colors.background]}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.lg, marginBottom: -OVERLAP },
  shade: { paddingHorizontal: spacing.lg },
  shadeEnd: { height: OVERLAP + spacing.xxl },
  fade: { position: 'absolute', right: 0, bottom: -1, left: 0, height: OVERLAP },
});
