import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { useAlertPreferencesStore } from '@/stores/alert-preferences';

export function SnowAlertsCard() {
  const { t } = useTranslation();
  const plateauCount = useAlertPreferencesStore((state) => state.snowAlertPlateaus.length);
  return (
    <Card>
      <ListRow
        icon="snow"
        title={t('alerts.snow.title')}
        subtitle={
          plateauCount === 0
            ? t('alerts.snow.emptyHint')
            : t('alerts.snow.plateauCount', { count: plateauCount })
        }
        onPress={() => router.dismissTo('/plateaus')}
      />
    </Card>
  );
}
