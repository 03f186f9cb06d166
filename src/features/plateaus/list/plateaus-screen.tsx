import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { FreshnessPill } from '@/components/freshness-pill';
import { QueryContent } from '@/components/query-content';
import { SegmentedControl } from '@/components/segmented-control';
import { SkeletonBlock, SkeletonRows } from '@/components/skeleton';
import { StaleBanner } from '@/components/stale-banner';
import { TabScreen } from '@/components/tab-screen';
import { Text } from '@/components/text';
import { AdPlacement } from '@/features/premium/ad-placement';
import { joinDetails } from '@/lib/text';
import { corners, MIN_TOUCH_SIZE } from '@/theme';

import { CityCard } from './city-card';
import { PlateauRow } from './plateau-row';
import { SORT_ORDERS, type SortOrder, sortPlateaus } from './sort-plateaus';
import { NoWeatherBanner } from '../no-weather-banner';
import type { Plateau, PlateauList } from '../plateau-rules';
import { usePlateaus } from '../use-plateaus';

function formatSummary(plateaus: Plateau[], t: TFunction): string {
  const warningCount = plateaus.flatMap((plateau) => plateau.warnings).length;
  return joinDetails(
    t('plateaus.plateauCount', { count: plateaus.length }),
    warningCount > 0 && t('plateaus.warningCount', { count: warningCount }),
  );
}

export function PlateausScreen() {
  const { t } = useTranslation();
  const { query, freshness, plateaus } = usePlateaus();
  return (
    <TabScreen
      title={t('common.tabs.plateaus')}
      subtitle={query.data ? formatSummary(plateaus, t) : t('plateaus.subtitle')}
      headerAccessory={<FreshnessPill freshness={freshness} />}
      isRefreshable
    >
      <StaleBanner freshness={freshness} />
      <QueryContent query={query} skeleton={<PlateausSkeleton />}>
        {(list) => <PlateausContent list={list} />}
      </QueryContent>
    </TabScreen>
  );
}

function PlateausContent({ list }: { list: PlateauList }) {
  const { t } = useTranslation();
  const [sortOrder, setSortOrder] = useState<SortOrder>('warning');
  return (
    <>
      {list.updatedAt === null && <NoWeatherBanner />}
      <CityCard list={list} />
      <SegmentedControl
        options={SORT_ORDERS.map((value) => ({ value, label: t(`plateaus.sort.${value}`) }))}
        value={sortOrder}
        onChange={setSortOrder}
      />
      <Disclaimer />
      <Card>
        {sortPlateaus(list.items, sortOrder).map((plateau) => (
          <PlateauRow key={plateau.id} plateau={plateau} />
        ))}
      </Card>
      <AdPlacement />
    </>
  );
}

function Disclaimer() {
  const { t } = useTranslation();
  return (
    <Text variant="footnote" color="textSecondary" isCentred>
      {t('plateaus.listDisclaimer')}
    </Text>
  );
}

function PlateausSkeleton() {
  return (
    <>
      <SkeletonBlock height={60} style={corners.card} />
      <SkeletonBlock height={MIN_TOUCH_SIZE} style={corners.button} />
      <Disclaimer />
      <Card>
        <SkeletonRows rowCount={7} rowHeight={88} />
      </Card>
    </>
  );
}
