import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useServices } from '@/services';
import { hasAnyAlert, useAlertPreferencesStore } from '@/stores/alert-preferences';

import { usePushPermission } from './permission/use-push-permission';
import { createPushTokenQuery } from './permission/use-push-token';

/** Shows why this phone cannot receive pushes, if it cannot, and leads to the remedy. */
export function DeliveryBanner() {
  const { t } = useTranslation();
  const { push } = useServices();
  const { permission, requestPermission } = usePushPermission();
  // This only observes the query, which `usePushTokenRefresh` runs.
  const tokenQuery = useQuery({ ...createPushTokenQuery(push), enabled: false });
  const preferences = useAlertPreferencesStore();

  if (permission === 'denied') {
    return (
      <Banner
        icon="notifications-off"
        color="caution"
        title={t('alerts.permission.deniedTitle')}
        message={t('alerts.permission.deniedMessage')}
        onPress={() => push.openSettings()}
      />
    );
  }
  if (!hasAnyAlert(preferences)) return null;
  if (permission === 'undetermined') {
    return (
      <Banner
        icon="notifications"
        title={t('alerts.permission.title')}
        message={t('alerts.permission.hint')}
        onPress={() => void requestPermission()}
      />
    );
  }
  if (tokenQuery.isError && preferences.pushToken === null) {
    return (
      <Banner
        icon="alert-circle"
        color="caution"
        title={t('alerts.permission.failedTitle')}
        message={t('alerts.permission.failedMessage')}
        onPress={() => void tokenQuery.refetch()}
      />
    );
  }
  return null;
}
