import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { applyOpacity, corners, createThemedStyles, spacing, useTheme } from '@/theme';
import nightImage from '@assets/images/hero-night.webp';

import { openPaywall } from './open-paywall';

/** The production `AdSlot`: Yoroz's own advertisement for Premium. */
export function PremiumAdBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [label, title, message] = [
    t('premium.ad.label'),
    t('premium.title'),
    t('premium.ad.message'),
  ];
  return (
    <Touchable
      accessibilityLabel={`${label}, ${title}, ${message}`}
      onPress={() => openPaywall('no-ads')}
      style={styles.banner}
    >
      <View style={styles.illustration}>
        <Image source={nightImage} contentPosition="bottom" style={StyleSheet.absoluteFill} />
        <LinearGradient
          colors={[colors.brand, applyOpacity(colors.brand, 0)]}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          locations={[0.1, 0.75]}
          style={styles.fade}
        />
      </View>
      <View style={styles.titleLine}>
        <Text variant="section" color="onBrand">
          {title}
        </Text>
        <Text variant="footnote" color="onBrand" style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant="caption" color="onBrand">
        {message}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    ...corners.card,
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 88,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: 108,
    backgroundColor: colors.brand,
    overflow: 'hidden',
  },
  illustration: { position: 'absolute', top: 0, right: 0, bottom: 0, width: 170 },
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, left: -1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    // The illustration has only sky at this height, so the line may extend over it.
    marginRight: -spacing.xxl,
  },
  label: {
    ...corners.badge,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: applyOpacity(colors.onBrand, 0.5),
  },
}));
