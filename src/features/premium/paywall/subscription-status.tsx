import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { formatLocalDate } from '@/i18n/format';
import { useNow } from '@/lib/use-now';
import { useEntitlementStore } from '@/stores/entitlement';

const DATE_FORMAT = { day: 'numeric', month: 'long', year: 'numeric' } as const;

export function SubscriptionStatus() {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const expiresAt = useEntitlementStore((state) => state.expiresAt);
  const message =
    expiresAt && Date.parse(expiresAt) > now
      ? t('premium.active.periodEnd', {
          date: formatLocalDate(expiresAt, i18n.language, DATE_FORMAT),
        })
      : t('premium.active.message');
  return (
    <Banner
      color="success"
      icon="checkmark-circle"
      title={t('premium.active.title')}
      message={message}
    />
  );
}
