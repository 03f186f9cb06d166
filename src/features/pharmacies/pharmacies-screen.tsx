import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { QueryContent } from '@/components/query-content';
import { SectionHeader } from '@/components/section-header';
import { StackScreen } from '@/components/stack-screen';
import { StaleBanner } from '@/components/stale-banner';

import { ListSummary, MissingListState, OutdatedListBanner } from './list-status';
import { LocationNotice } from './location-notice';
import { PharmacyDetails } from './pharmacy-details';
import { PharmacyListSkeleton } from './pharmacy-skeletons';
import { usePharmacies } from './use-pharmacies';

export function PharmaciesScreen() {
  const { t } = useTranslation();
  const {
    query,
    freshness,
    ownPosition,
    pharmacies,
    nearestPharmacy,
    openCount,
    outdatedDutyDate,
  } = usePharmacies();
  return (
    <StackScreen title={t('pharmacies.title')} isRefreshable>
      <QueryContent query={query} skeleton={<PharmacyListSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            <MissingListState onRetry={() => void query.refetch()} />
          ) : (
            <>
              <ListSummary
                openCount={openCount}
                outdatedDutyDate={outdatedDutyDate}
                freshness={freshness}
              />
              {outdatedDutyDate !== null && <OutdatedListBanner dutyDate={outdatedDutyDate} />}
              <StaleBanner freshness={freshness} />
              <LocationNotice ownPosition={ownPosition} />
              {!ownPosition.position && <SectionHeader title={t('pharmacies.byDistrict')} />}
              {pharmacies.map((pharmacy) => (
                <Card key={pharmacy.id}>
                  <PharmacyDetails pharmacy={pharmacy} isNearest={pharmacy === nearestPharmacy} />
                </Card>
              ))}
            </>
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
