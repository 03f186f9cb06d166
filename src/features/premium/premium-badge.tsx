import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';

export function PremiumBadge() {
  const { t } = useTranslation();
  return <Badge icon="lock-closed" label={t('premium.badge')} />;
}
