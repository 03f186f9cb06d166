import { Stack, useLocalSearchParams } from 'expo-router';

import { useFreshness } from '@/api/use-freshness';
import { IllustratedScreen } from '@/components/illustrated-screen';
import { NotFoundScreen } from '@/components/not-found-screen';
import { QueryContent } from '@/components/query-content';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { StaleBanner } from '@/components/stale-banner';
import { SnowAlertToggle } from '@/features/alerts/snow-alert-toggle';
import { PlateauCamera } from '@/features/cameras/plateau-camera';
import { corners, spacing } from '@/theme';

import { ForecastCard } from './forecast-card';
import { PlateauHeader } from './plateau-header';
import { PlateauStatTiles } from './plateau-stat-tiles';
import { PlateauSummary } from './plateau-summary';
import { WarningBanners } from './warning-banners';
import { WEATHER_STALE_AFTER_MS } from '../plateau-rules';
import { usePlateaus } from '../use-plateaus';

export function PlateauDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, plateaus } = usePlateaus();
  const plateau = plateaus.find((candidate) => candidate.id === id.toLowerCase());
  const freshness = useFreshness(query, plateau?.updatedAt, WEATHER_STALE_AFTER_MS);
  const isNotFound = query.data !== undefined && !plateau;

  return (
    <>
      <Stack.Screen options={{ headerShown: isNotFound }} />
      {isNotFound ? (
        <NotFoundScreen />
      ) : (
        <IllustratedScreen isRefreshable>
          <PlateauHeader plateau={plateau} freshness={freshness} />
          <QueryContent query={query} skeleton={<PlateauDetailSkeleton />}>
            {(list) =>
              plateau && (
                <>
                  <PlateauSummary plateau={plateau} list={list} />
                  <StaleBanner freshness={freshness} />
                  <WarningBanners plateau={plateau} freshness={freshness} />
                  <PlateauStatTiles plateau={plateau} />
                  {plateau.updatedAt !== null && <ForecastCard plateau={plateau} />}
                  <SnowAlertToggle plateauId={plateau.id} />
                  <PlateauCamera plateauId={plateau.id} />
                </>
              )
            }
          </QueryContent>
        </IllustratedScreen>
      )}
    </>
  );
}

function PlateauDetailSkeleton() {
  return (
    <Skeleton style={{ gap: spacing.md }}>
      <SkeletonBlock width="60%" height={52} />
      <SkeletonBlock height={60} style={corners.card} />
      <SkeletonBlock height={76} style={corners.card} />
      <SkeletonBlock height={226} style={corners.card} />
    </Skeleton>
  );
}
