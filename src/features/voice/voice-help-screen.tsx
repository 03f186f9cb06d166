import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';
import { applyOpacity, corners, createThemedStyles, spacing } from '@/theme';

/** Each path is the app link that the command's Siri or Android shortcut opens. */
const COMMANDS = [
  { key: 'traffic', path: '/voice/traffic' },
  { key: 'route', path: '/voice/route' },
  { key: 'cameras', path: '/cameras' },
  { key: 'planner', path: '/planner' },
] as const;

export function VoiceHelpScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  return (
    <StackScreen title={t('voice.title')}>
      <View style={styles.introduction}>
        <View style={styles.halo}>
          <View style={styles.icon}>
            <Icon name="mic" size={34} color="onBrand" />
          </View>
        </View>
        <Text role="heading" variant="value" isCentred>
          {t('voice.help.headline')}
        </Text>
        <Text color="textSecondary" isCentred>
          {t(`voice.help.${platform}.instruction`)}
        </Text>
      </View>
      <Card>
        {COMMANDS.map(({ key, path }) => {
          const phrase = t(`voice.commands.${key}.phrase`);
          return (
            <ListRow
              key={key}
              title={t('voice.quotation', { text: phrase })}
              subtitle={t(`voice.commands.${key}.description`)}
              accessory={
                <Button
                  variant="secondary"
                  shape="pill"
                  icon="play"
                  label={t('voice.actions.try')}
                  accessibilityLabel={`${t('voice.actions.try')}: ${phrase}`}
                  onPress={() => router.navigate(path)}
                />
              }
            />
          );
        })}
      </Card>
      <Banner
        icon="information-circle"
        title={t(`voice.help.${platform}.noteTitle`)}
        message={t(`voice.help.${platform}.noteMessage`)}
      />
    </StackScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  introduction: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  halo: {
    ...corners.pill,
    marginBottom: spacing.sm,
    padding: spacing.md,
    backgroundColor: applyOpacity(colors.brand, 0.22),
  },
  icon: {
    ...corners.pill,
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    backgroundColor: colors.brand,
  },
}));
