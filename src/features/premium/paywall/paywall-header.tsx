import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { applyOpacity, spacing, useTheme } from '@/theme';
import nightImage from '@assets/images/hero-night.webp';

export function PaywallHeader() {
  const { t } = useTranslation();
  const { background } = useTheme().colors;
  return (
    <View style={styles.header}>
      <View style={styles.illustration}>
        <Image source={nightImage} contentPosition={{ bottom: '25%' }} style={styles.image} />
        <LinearGradient colors={[applyOpacity(background, 0), background]} style={styles.fade} />
      </View>
      <Text role="heading" variant="title">
        {t('premium.title')}
      </Text>
      <Text color="textSecondary">{t('premium.tagline')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxs },
  illustration: { marginHorizontal: -spacing.lg },
  image: { width: '100%', aspectRatio: 1.8 },
  fade: { position: 'absolute', right: 0, bottom: -1, left: 0, height: spacing.xxl },
});
