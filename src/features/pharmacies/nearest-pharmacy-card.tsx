import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CardBody } from '@/components/card';
import { FreshnessPill } from '@/components/freshness-pill';
import { ListRow } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { Text } from '@/components/text';

import { MissingListState, OutdatedListBanner } from './list-status';
import { LocationNotice } from './location-notice';
import { PharmacyDetails } from './pharmacy-details';
import type { NearbyPharmacy } from './pharmacy-rules';
import { NearestPharmacySkeleton } from './pharmacy-skeletons';
import type { OwnPosition } from './use-own-position';
import { usePharmacies } from './use-pharmacies';

export function NearestPharmacyCard() {
  const { t } = useTranslation();
  const { query, freshness, ownPosition, nearestPharmacy, outdatedDutyDate } = usePharmacies();
  const isDisconnected = freshness.status === 'stale' && freshness.cause !== 'refreshing';
  return (
    <Card>
      <ListRow
        icon="medkit"
        title={t('pharmacies.home.title')}
        onPress={() => router.navigate('/pharmacies')}
      />
      <QueryContent query={query} skeleton={<NearestPharmacySkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            <MissingListState onRetry={() => void query.refetch()} />
          ) : (
            <>
              {outdatedDutyDate !== null && (
                <CardBody style={styles.warning}>
                  <OutdatedListBanner dutyDate={outdatedDutyDate} />
                </CardBody>
              )}
              <NearestPharmacy pharmacy={nearestPharmacy} ownPosition={ownPosition} />
              {isDisconnected && (
                <CardBody style={styles.freshness}>
                  <FreshnessPill freshness={freshness} />
                </CardBody>
              )}
            </>
          )
        }
      </QueryContent>
    </Card>
  );
}

interface NearestPharmacyProps {
  pharmacy: NearbyPharmacy | undefined;
  ownPosition: OwnPosition;
}

function NearestPharmacy({ pharmacy, ownPosition }: NearestPharmacyProps) {
  const { t } = useTranslation();
  const { status } = ownPosition;
  if (pharmacy) return <PharmacyDetails pharmacy={pharmacy} isNearest isCompact />;
  if (status === 'unknown' || status === 'locating') return <NearestPharmacySkeleton />;
  return (
    <CardBody>
      {status === 'found' ? (
        <Text color="textSecondary">{t('pharmacies.home.noNearest')}</Text>
      ) : (
        <LocationNotice ownPosition={ownPosition} />
      )}
    </CardBody>
  );
}

const styles = StyleSheet.create({
  warning: { paddingBottom: 0 },
  freshness: { alignItems: 'flex-start', paddingTop: 0 },
});
