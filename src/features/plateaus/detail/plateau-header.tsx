import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Freshness } from '@/api/freshness';
import { FreshnessPill } from '@/components/freshness-pill';
import { IconButton } from '@/components/icon-button';
import { applyOpacity, spacing, themes, useTheme } from '@/theme';
import snowImage from '@assets/images/poster-plateau-snow.webp';
import meadowImage from '@assets/images/poster-plateau.webp';

import type { Plateau } from '../plateau-rules';

const HEADER_HEIGHT = 184;
const FADE_HEIGHT = 36;
const SHADE_COLOR = themes.dark.colors.background;

function selectIllustration(plateau: Plateau | undefined): number {
  const hasSnow = plateau?.condition === 'snow' || (plateau?.snowCm ?? 0) > 0;
  return hasSnow ? snowImage : meadowImage;
}

interface PlateauHeaderProps {
  /** Undefined until the list has loaded. */
  plateau: Plateau | undefined;
  freshness: Freshness;
}

export function PlateauHeader({ plateau, freshness }: PlateauHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { height: HEADER_HEIGHT + insets.top, paddingTop: insets.top }]}>
      <Image
        source={selectIllustration(plateau)}
        contentPosition="bottom"
        style={StyleSheet.absoluteFill}
      />
      {/* The shade keeps the light status bar legible on the sky. */}
      <LinearGradient
        colors={[applyOpacity(SHADE_COLOR, 0.45), applyOpacity(SHADE_COLOR, 0)]}
        locations={[0, 0.45]}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), colors.background]}
        style={styles.fade}
      />
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          variant="scrim"
          accessibilityLabel={t('common.actions.back')}
          onPress={() => router.back()}
        />
        <FreshnessPill freshness={freshness} isOverImage />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  fade: { position: 'absolute', right: 0, bottom: -1, left: 0, height: FADE_HEIGHT },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
