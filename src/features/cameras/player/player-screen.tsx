import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotFoundScreen } from '@/components/not-found-screen';
import { QueryFallback } from '@/components/query-content';
import { SectionHeader } from '@/components/section-header';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';
import { formatDistance } from '@/i18n/format';
import { measureDistanceM } from '@/lib/geometry';
import { corners, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { findNearbyCameras } from '../camera-rules';
import { FavouriteButton } from '../favourites/favourite-button';
import { VIDEO_ASPECT_RATIO } from '../stream/camera-stream';
import { CameraCarousel } from '../tiles/camera-carousel';
import { useCameras } from '../use-cameras';
import { CameraPlayer } from './camera-player';
import { NearbyTrafficCard } from './nearby-traffic-card';

export function PlayerScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, cameras } = useCameras();
  const camera = cameras.find((candidate) => candidate.id === id.toLowerCase());

  if (!query.data) {
    return (
      <StackScreen title={t('cameras.title')} contentContainerStyle={styles.content}>
        <QueryFallback query={query} skeleton={<PlayerSkeleton />} />
      </StackScreen>
    );
  }
  if (!camera) return <NotFoundScreen />;

  return (
    <StackScreen
      title={camera.name}
      headerAction={<FavouriteButton camera={camera} />}
      contentContainerStyle={styles.content}
    >
      <CameraPlayer key={camera.id} camera={camera} cameras={cameras} />
      <NearbyTrafficCard routeIds={camera.routeIds} />
      <SectionHeader title={t('cameras.nearby')} />
      <CameraCarousel
        accessibilityLabel={t('cameras.nearby')}
        cameras={findNearbyCameras(cameras, camera)}
        formatSubtitle={(nearby) => formatDistance(measureDistanceM(camera, nearby), t)}
      />
      <Text variant="footnote" color="textSecondary" isCentred>
        {t('cameras.player.source')}
      </Text>
    </StackScreen>
  );
}

function PlayerSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock style={styles.videoSkeleton} />
      <SkeletonBlock height={MIN_TOUCH_SIZE} style={corners.button} />
      <SkeletonBlock height={180} style={corners.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  skeleton: { gap: spacing.md },
  videoSkeleton: {
    aspectRatio: VIDEO_ASPECT_RATIO,
    marginHorizontal: -spacing.lg,
    borderRadius: 0,
  },
});
