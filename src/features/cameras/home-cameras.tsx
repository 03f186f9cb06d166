import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isAwaitingResponse } from '@/api/freshness';
import { FreshnessPill } from '@/components/freshness-pill';
import { QueryContent } from '@/components/query-content';
import { SectionHeader } from '@/components/section-header';

import type { Camera } from './camera-rules';
import { formatCategory, formatViewCount } from './camera-text';
import { FavouritesSection } from './favourites/favourites-section';
import { CameraCarousel, CameraCarouselSkeleton } from './tiles/camera-carousel';
import { useCameras } from './use-cameras';
import { useLockedOrder } from './use-locked-order';

const MOST_WATCHED_COUNT = 8;

function openCameraList(): void {
  router.navigate('/cameras');
}

/** The most-watched row and the favourites row. */
export function HomeCameras() {
  const { t } = useTranslation();
  const { query, freshness, cameras } = useCameras();
  const [isTouched, setIsTouched] = useState(false);
  // The first response may replace a cached order, unless the user is already using the row.
  const isRefreshing = isAwaitingResponse(freshness);
  const orderedCameras = useLockedOrder(cameras, isTouched || !isRefreshing);

  function formatSubtitle(camera: Camera): string {
    return camera.viewCount > 0 ? formatViewCount(camera.viewCount, t) : formatCategory(camera, t);
  }

  return (
    <>
      <SectionHeader
        title={t('cameras.mostWatched')}
        action={{ label: t('cameras.all'), onPress: openCameraList }}
      />
      <QueryContent query={query} skeleton={<CameraCarouselSkeleton />}>
        {() => (
          <CameraCarousel
            accessibilityLabel={t('cameras.mostWatched')}
            cameras={orderedCameras.slice(0, MOST_WATCHED_COUNT)}
            formatSubtitle={formatSubtitle}
            onTouchStart={() => setIsTouched(true)}
          />
        )}
      </QueryContent>
      {freshness.status === 'stale' && !isRefreshing && (
        <View style={styles.freshness}>
          <FreshnessPill freshness={freshness} />
        </View>
      )}
      <FavouritesSection title={t('cameras.favourites.homeTitle')} onBrowse={openCameraList} />
    </>
  );
}

const styles = StyleSheet.create({
  freshness: { alignItems: 'flex-start' },
});
