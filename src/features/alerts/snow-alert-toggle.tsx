import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { setSnowAlertEnabled, useAlertPreferencesStore } from '@/stores/alert-preferences';
import { useIsPremium } from '@/stores/entitlement';

import { AlertSwitchRow } from './alert-switch-row';
import { DeliveryBanner } from './delivery-banner';
import { LockedRow } from './locked-row';

export function SnowAlertToggle({ plateauId }: { plateauId: string }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const isEnabled = useAlertPreferencesStore((state) =>
    state.snowAlertPlateaus.includes(plateauId),
  );
  const labels = { title: t('alerts.snow.title'), subtitle: t('alerts.snow.hint') };

  if (!isPremium) {
    return (
      <Card>
        <LockedRow icon="notifications" benefit="plateaus" {...labels} />
      </Card>
    );
  }
  return (
    <>
      <Card>
        <AlertSwitchRow
          icon="notifications"
          isOn={isEnabled}
          onChange={(isOn) => setSnowAlertEnabled(plateauId, isOn)}
          {...labels}
        />
      </Card>
      {isEnabled && <DeliveryBanner />}
    </>
  );
}
