import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components/stat-tile';
import { formatDistance } from '@/i18n/format';
import { MISSING_VALUE } from '@/lib/text';

import { usePharmacies } from './use-pharmacies';

/** The distance to the nearest open pharmacy or, without one, the number of open pharmacies. */
export function PharmacyStatTile() {
  const { t } = useTranslation();
  const { freshness, nearestPharmacy, openCount, outdatedDutyDate } = usePharmacies();

  function formatValue(): string | undefined {
    if (freshness.status === 'loading') return undefined;
    if (freshness.status === 'no-data' || outdatedDutyDate) return MISSING_VALUE;
    return nearestPharmacy ? formatDistance(nearestPharmacy.distanceM, t) : String(openCount);
  }

  return (
    <StatTile
      icon="medkit"
      color={outdatedDutyDate ? 'warning' : 'success'}
      label={outdatedDutyDate ? t('pharmacies.outdated.label') : t('pharmacies.home.tile')}
      value={formatValue()}
      onPress={() => router.navigate('/pharmacies')}
    />
  );
}
