import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { SectionHeader } from '@/components/section-header';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { corners, spacing } from '@/theme';
import iconImage from '@assets/images/icon.png';

import { DeleteDataRow } from './delete-data-row';

const SOURCES = [
  { key: 'cameras', icon: 'videocam', url: 'https://www.trabzon.bel.tr/Web/SehirKameralari' },
  { key: 'map', icon: 'map', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'pharmacies', icon: 'medkit', url: 'https://www.trabzoneczaciodasi.org.tr' },
  { key: 'weather', icon: 'partly-sunny', url: 'https://open-meteo.com' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.about.title')}>
      <View style={styles.identity}>
        <Image source={iconImage} style={styles.icon} />
        <Text variant="title">{t('settings.about.appName')}</Text>
        <Text variant="caption" color="textSecondary" isCentred>
          {t('settings.about.tagline')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      <Banner
        icon="information-circle"
        title={t('settings.about.unofficialTitle')}
        message={t('settings.about.unofficialMessage')}
      />
      <SectionHeader title={t('settings.about.sourcesTitle')} />
      <Card>
        {SOURCES.map(({ key, icon, url }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`settings.about.sources.${key}.title`)}
            subtitle={t(`settings.about.sources.${key}.credit`)}
            onPress={() => void openURL(url).catch(() => showToast(t('settings.about.linkFailed')))}
          />
        ))}
      </Card>
      <Card>
        <ListRow
          icon="shield-checkmark"
          title={t('premium.privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          icon="document-text"
          title={t('premium.terms.title')}
          onPress={() => router.navigate('/terms')}
        />
        <DeleteDataRow />
      </Card>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  icon: { ...corners.sheet, width: 88, height: 88, marginBottom: spacing.sm },
});
