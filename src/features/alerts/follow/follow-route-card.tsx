import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { useFollowStatus } from '@/stores/alert-preferences';

import { DeliveryBanner } from '../delivery-banner';
import { FollowSwitchRow } from './follow-switch-row';

export function FollowRouteCard({ routeId }: { routeId: string }) {
  const { t } = useTranslation();
  const status = useFollowStatus(routeId);
  return (
    <>
      <Card>
        <FollowSwitchRow
          routeId={routeId}
          icon={status === 'paused' ? 'notifications-off' : 'notifications'}
          title={t('alerts.follow.title')}
          subtitle={status === 'paused' ? t('alerts.follow.pausedHint') : t('alerts.follow.hint')}
        />
      </Card>
      {status === 'active' && <DeliveryBanner />}
    </>
  );
}
