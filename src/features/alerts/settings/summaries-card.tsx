import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { useAlertPreferencesStore } from '@/stores/alert-preferences';

import { AlertSwitchRow } from '../alert-switch-row';
import { HintRow } from '../card-rows';
import { TimeField } from '../time-field';

const DEFAULT_TIMES = { morningSummary: '07:30', eveningSummary: '17:30' };

export function SummariesCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow icon="sunny" title={t('alerts.summaries.title')} />
      <SummarySetting field="morningSummary" />
      <SummarySetting field="eveningSummary" />
      <HintRow text={t('alerts.summaries.hint')} />
    </Card>
  );
}

function SummarySetting({ field }: { field: keyof typeof DEFAULT_TIMES }) {
  const { t } = useTranslation();
  const time = useAlertPreferencesStore((state) => state[field]);
  const setTime = (value: string | null) => useAlertPreferencesStore.setState({ [field]: value });
  return (
    <>
      <AlertSwitchRow
        title={t(`alerts.summaries.${field}.title`)}
        isOn={time !== null}
        onChange={(isOn) => setTime(isOn ? DEFAULT_TIMES[field] : null)}
      />
      {time !== null && (
        <TimeField label={t(`alerts.summaries.${field}.time`)} time={time} onChange={setTime} />
      )}
    </>
  );
}
