import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { TabScreen } from '@/components/tab-screen';

export function MoreScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.more')}>
      <Card>
        <ListRow
          icon="color-palette"
          title={t('settings.appearance.title')}
          onPress={() => router.push('/appearance')}
        />
        <ListRow
          icon="information-circle"
          title={t('settings.about.title')}
          onPress={() => router.push('/about')}
        />
      </Card>
    </TabScreen>
  );
}
