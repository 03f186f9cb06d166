import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { SwitchRow } from '@/components/switch-row';
import { useAlertPreferencesStore } from '@/stores/alert-preferences';

import { HintRow } from '../card-rows';
import { TimeField } from '../time-field';

export function QuietHoursCard() {
  const { t } = useTranslation();
  const { hasQuietHours, quietStart, quietEnd } = useAlertPreferencesStore();
  return (
    <Card>
      <SwitchRow
        icon="moon"
        title={t('alerts.quietHours.title')}
        isOn={hasQuietHours}
        onChange={(isOn) => useAlertPreferencesStore.setState({ hasQuietHours: isOn })}
      />
      {hasQuietHours && (
        <View style={styles.fields}>
          <TimeField
            layout="column"
            label={t('alerts.quietHours.start')}
            time={quietStart}
            onChange={(time) => useAlertPreferencesStore.setState({ quietStart: time })}
          />
          <TimeField
            layout="column"
            label={t('alerts.quietHours.end')}
            time={quietEnd}
            onChange={(time) => useAlertPreferencesStore.setState({ quietEnd: time })}
          />
        </View>
      )}
      {hasQuietHours && quietStart === quietEnd && (
        <HintRow text={t('alerts.quietHours.equalTimes')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row' },
});
