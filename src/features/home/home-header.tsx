import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FreshnessPill } from '@/components/freshness-pill';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useRoutes } from '@/features/routes/use-routes';
import { formatLocalDate } from '@/i18n/format';
import { toLocalDate } from '@/lib/time';
import { useNow } from '@/lib/use-now';
import { applyOpacity, spacing, themes, useTheme } from '@/theme';
import dayImage from '@assets/images/hero-day.webp';
import eveningImage from '@assets/images/hero-evening.webp';
import morningImage from '@assets/images/hero-morning.webp';
import nightImage from '@assets/images/hero-night.webp';

import { describeCityStatus } from './city-status';

const HEADER_HEIGHT = 272;
/** How far the next card overlaps the illustration. */
const OVERLAP = 52;
const SHADE_COLOR = themes.dark.colors.background;

function selectIllustration(now: number): number {
  const hour = toLocalDate(now).getHours();
  if (hour < 6 || hour >= 20) return nightImage;
  if (hour < 10) return morningImage;
  return hour < 17 ? dayImage : eveningImage;
}

export function HomeHeader() {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const { routes, freshness } = useRoutes();
  const { headline, summary } = describeCityStatus(routes, now, t);
  return (
    <View
      style={[
        styles.header,
        { minHeight: HEADER_HEIGHT + insets.top, paddingTop: insets.top + spacing.lg },
      ]}
    >
      <Image
        source={selectIllustration(now)}
        contentPosition="bottom"
        style={StyleSheet.absoluteFill}
      />
      {/* The shade keeps white text legible on the daytime sky. */}
      <LinearGradient
        colors={[
          applyOpacity(SHADE_COLOR, 0.5),
          applyOpacity(SHADE_COLOR, 0.42),
          applyOpacity(SHADE_COLOR, 0),
        ]}
        locations={[0, 0.4, 0.68]}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), colors.background]}
        style={styles.fade}
      />
      <View style={styles.dateline}>
        <Text variant="label" color="onScrim">
          {t('home.dateline', {
            weekday: formatLocalDate(now, i18n.language, { weekday: 'long' }),
          })}
        </Text>
        <FreshnessPill freshness={freshness} isOverImage />
      </View>
      {freshness.status === 'loading' ? (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock width={180} height={28} style={styles.skeletonBlock} />
          <SkeletonBlock width={150} height={16} style={styles.skeletonBlock} />
        </Skeleton>
      ) : (
        <>
          <Text role="heading" variant="title" color="onScrim">
            {headline}
          </Text>
          <Text color="onScrim">{summary}</Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    marginHorizontal: -spacing.lg,
    marginBottom: -OVERLAP,
    paddingHorizontal: spacing.lg,
    paddingBottom: OVERLAP + spacing.lg,
  },
  fade: { position: 'absolute', right: 0, bottom: -1, left: 0, height: OVERLAP },
  dateline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: 24,
    marginBottom: spacing.sm,
  },
  skeleton: { gap: spacing.sm, paddingTop: spacing.xs },
  skeletonBlock: { backgroundColor: applyOpacity(themes.dark.colors.onScrim, 0.25) },
});
