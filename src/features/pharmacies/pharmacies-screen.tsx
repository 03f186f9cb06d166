import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Card } from '@/components/card';
import { QueryContent } from '@/components/query-content';
import { SectionHeader } from '@/components/section-header';
import { StaleBanner } from '@/components/stale-banner';
import { useScreenListProps } from '@/components/use-screen-scroll-props';

import { ListSummary, MissingListState, OutdatedListBanner } from './list-status';
import { LocationNotice } from './location-notice';
import { PharmacyDetails } from './pharmacy-details';
import { PharmacyListSkeleton } from './pharmacy-skeletons';
import { usePharmacies } from './use-pharmacies';

/** Fills the tallest phone. */
const INITIAL_CARD_COUNT = 6;

export function PharmaciesScreen() {
  const { t } = useTranslation();
  const listProps = useScreenListProps();
  const {
    query,
    freshness,
    ownPosition,
    pharmacies,
    nearestPharmacy,
    openCount,
    outdatedDutyDate,
  } = usePharmacies();

  const header = (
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
    </>
  );

  return (
    <>
      <Stack.Screen options={{ title: t('pharmacies.title') }} />
      <FlatList
        {...listProps}
        data={pharmacies}
        initialNumToRender={INITIAL_CARD_COUNT}
        ListHeaderComponent={pharmacies.length > 0 ? header : null}
        ListEmptyComponent={
          <QueryContent query={query} skeleton={<PharmacyListSkeleton />}>
            {() => <MissingListState onRetry={() => void query.refetch()} />}
          </QueryContent>
        }
        renderItem={({ item }) => (
          <Card>
            <PharmacyDetails pharmacy={item} isNearest={item === nearestPharmacy} />
          </Card>
        )}
      />
    </>
  );
}
