import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { formatAge } from '@/i18n/format';
import { useNow } from '@/lib/use-now';

import { findMostSevereWarning } from './plateau-rules';
import { usePlateaus } from './use-plateaus';
import { WARNING_DISPLAY } from './warning-display';

const MAX_NAME_COUNT = 3;

function formatNames(names: string[], t: TFunction): string {
  const listed = names.slice(0, MAX_NAME_COUNT).join(', ');
  if (names.length <= MAX_NAME_COUNT) return listed;
  return t('plateaus.truncatedNames', { names: listed, count: names.length - MAX_NAME_COUNT });
}

/** The most severe current warning. Renders nothing when there is none. */
export function PlateauAlertBanner() {
  const { t } = useTranslation();
  const now = useNow();
  const { plateaus, freshness } = usePlateaus();
  const alert = findMostSevereWarning(plateaus, now);
  if (!alert) return null;

  const { warning, names } = alert;
  // The stale line would otherwise appear at each launch, and move Home when the response arrives.
  const isStale = freshness.status === 'stale' && freshness.cause !== 'refreshing';
  const lines = [
    t(`plateaus.alertMessage.${warning}`, { names: formatNames(names, t) }),
    isStale && t('common.freshness.stale', { age: formatAge(freshness.updatedAt, now, t) }),
  ];
  return (
    <Banner
      icon={WARNING_DISPLAY[warning].icon}
      color={isStale ? 'caution' : 'accent'}
      title={t(`plateaus.alertTitle.${warning}`, { count: names.length })}
      message={lines.filter(Boolean).join('\n')}
      onPress={() => router.navigate('/plateaus')}
    />
  );
}
