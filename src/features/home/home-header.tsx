import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isNight, toLocalDate } from '@/lib/time';
import { useNow } from '@/lib/use-now';
import { applyOpacity, skyShadeColors, spacing, useTheme } from '@/theme';
import dayImage from '@assets/images/hero-day.webp';
import eveningImage from '@assets/images/hero-evening.webp';
import morningImage from '@assets/images/hero-morning.webp';
import nightImage from '@assets/images/hero-night.webp';

import { CityStatusText } from './city-status-text';

const MIN_HEIGHT = 272;
/** In a wider header the crop puts the moon behind the status pill. */
const MAX_ASPECT_RATIO = 1.44;
/** How far the next card overlaps the illustration. */
const OVERLAP = 52;
/** `shadeOpacity` gives white text a contrast of at least 4.5:1 on that sky. */
const ILLUSTRATIONS = {
  morning: { image: morningImage, shadeOpacity: 0.58 },
  day: { image: dayImage, shadeOpacity: 0.62 },
  evening: { image: eveningImage, shadeOpacity: 0.55 },
  night: { image: nightImage, shadeOpacity: 0.4 },
};

function getTimeOfDay(now: number): keyof typeof ILLUSTRATIONS {
  if (isNight(now)) return 'night';
  const hour = toLocalDate(now).getHours();
  if (hour < 10) return 'morning';
  return hour < 17 ? 'day' : 'evening';
}

export function HomeHeader() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const height = Math.max(MIN_HEIGHT, Math.round(useWindowDimensions().width / MAX_ASPECT_RATIO));
  const timeOfDay = getTimeOfDay(useNow());
  const { image, shadeOpacity } = ILLUSTRATIONS[timeOfDay];
  const shadeColor = skyShadeColors[timeOfDay];
  const textShade = applyOpacity(shadeColor, shadeOpacity);
  return (
    <View style={[styles.header, { minHeight: height + insets.top }]}>
      <Image source={image} contentPosition="bottom" style={StyleSheet.absoluteFill} />
      {/* The shade contains the text, so it follows the status bar's height and the font size. */}
      <View
        style={[styles.shade, { paddingTop: insets.top + spacing.lg, backgroundColor: textShade }]}
      >
        <CityStatusText />
      </View>
      <LinearGradient colors={[textShade, applyOpacity(shadeColor, 0)]} style={styles.shadeEnd} />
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
