import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';
import { useIsPremium } from '@/stores/entitlement';

import { DeliveryBanner } from '../delivery-banner';
import { LockedRow } from '../locked-row';
import { RemindersCard } from '../reminders/reminders-card';
import { useSyncFailureCount } from '../settings-sync';
import { QuietHoursCard } from './quiet-hours-card';
import { RouteAlertsCard } from './route-alerts-card';
import { SensitivityCard } from './sensitivity-card';
import { SnowAlertsCard } from './snow-alerts-card';
import { SummariesCard } from './summaries-card';

export function AlertSettingsScreen() {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const hasSyncFailed = useSyncFailureCount((count) => count > 0);
  return (
    <StackScreen title={t('alerts.title')}>
      <DeliveryBanner />
      {hasSyncFailed && (
        <Banner
          icon="cloud-offline"
          color="caution"
          title={t('alerts.sync.title')}
          message={t('alerts.sync.message')}
        />
      )}
      <RouteAlertsCard />
      <SensitivityCard />
      <QuietHoursCard />
      {isPremium ? (
        <>
          <SummariesCard />
          <RemindersCard />
          <SnowAlertsCard />
        </>
      ) : (
        <Card>
          <LockedRow icon="sunny" title={t('alerts.summaries.title')} benefit="summaries" />
          <LockedRow icon="alarm" title={t('alerts.reminders.title')} benefit="reminders" />
          <LockedRow icon="snow" title={t('alerts.snow.title')} benefit="plateaus" />
        </Card>
      )}
      <Text variant="footnote" color="textSecondary" isCentred>
        {t('alerts.timeZoneNote')}
      </Text>
    </StackScreen>
  );
}
