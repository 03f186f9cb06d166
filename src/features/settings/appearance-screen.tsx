import { useTranslation } from 'react-i18next';

import { Card, CardBody } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { SegmentedControl } from '@/components/segmented-control';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES, useAppearanceStore } from '@/stores/appearance';

export function AppearanceScreen() {
  const { t } = useTranslation();
  const preferences = useAppearanceStore();
  return (
    <StackScreen title={t('settings.appearance.title')}>
      <Card>
        <ListRow icon="contrast" title={t('settings.appearance.theme')} />
        <CardBody>
          <SegmentedControl
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.appearance.${value}`),
            }))}
            value={preferences.theme}
            onChange={(theme) => useAppearanceStore.setState({ theme })}
          />
          <Text variant="caption" color="textSecondary">
            {t('settings.appearance.themeHint')}
          </Text>
        </CardBody>
      </Card>
      <Card>
        <ListRow icon="language" title={t('settings.appearance.language')} />
        <CardBody>
          <SegmentedControl
            options={LANGUAGE_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.appearance.${value}`),
            }))}
            value={preferences.language}
            onChange={(language) => useAppearanceStore.setState({ language })}
          />
          <Text variant="caption" color="textSecondary">
            {t('settings.appearance.languageHint')}
          </Text>
        </CardBody>
      </Card>
    </StackScreen>
  );
}
