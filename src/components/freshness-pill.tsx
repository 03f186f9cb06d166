import { useTranslation } from 'react-i18next';

import type { Freshness } from '@/api/freshness';
import { formatAge } from '@/i18n/format';
import { useNow } from '@/lib/use-now';

import { StatusPill } from './status-pill';

const DOT_COLORS = { live: 'success', stale: 'caution', 'no-data': 'textSecondary' } as const;

interface FreshnessPillProps {
  freshness: Freshness;
  isOverImage?: boolean;
}

export function FreshnessPill({ freshness, isOverImage }: FreshnessPillProps) {
  const { t } = useTranslation();
  const now = useNow();
  if (freshness.status === 'loading') return null;

  const label =
    freshness.status === 'no-data'
      ? t('common.freshness.noData')
      : t(`common.freshness.${freshness.status}`, { age: formatAge(freshness.updatedAt, now, t) });
  return (
    <StatusPill label={label} dotColor={DOT_COLORS[freshness.status]} isOverImage={isOverImage} />
  );
}
