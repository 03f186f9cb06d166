import { useTranslation } from 'react-i18next';

import { Card, CardBody } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { SENSITIVITIES, useAlertPreferencesStore } from '@/stores/alert-preferences';

export function SensitivityCard() {
  const { t } = useTranslation();
  const sensitivity = useAlertPreferencesStore((state) => state.sensitivity);
  return (
    <Card>
      <ListRow icon="speedometer" title={t('alerts.sensitivity.title')} />
      <CardBody>
        <SegmentedControl
          options={SENSITIVITIES.map((value) => ({
            value,
            label: t(`alerts.sensitivity.${value}`),
          }))}
          value={sensitivity}
          onChange={(value) => useAlertPreferencesStore.setState({ sensitivity: value })}
        />
        <Text variant="caption" color="textSecondary" aria-live="polite">
          {t(`alerts.sensitivity.threshold.${sensitivity}`)}
        </Text>
      </CardBody>
    </Card>
  );
}
