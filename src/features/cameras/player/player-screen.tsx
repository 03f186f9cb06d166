import { selectionAsync } from 'expo-haptics';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { NotFoundScreen } from '@/components/not-found-screen';
import { QueryContent } from '@/components/query-content';
import { SectionHeader } from '@/components/section-header';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';
import { formatDistance } from '@/i18n/format';
import { measureDistanceM } from '@/lib/geometry';
import { corners, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { type Camera, findNearbyCameras } from '../camera-rules';
import { FavouriteButton } from '../favourites/favourite-button';
import { CameraStream, VIDEO_ASPECT_RATIO } from '../stream/camera-stream';
import { CameraCarousel } from '../tiles/camera-carousel';
import { useCameras } from '../use-cameras';
import { NearbyTrafficCard } from './nearby-traffic-card';
import { PlayerActions } from './player-actions';

export function PlayerScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, cameras } = useCameras();
  const camera = cameras.find((candidate) => candidate.id === id.toLowerCase());

  if (!query.data) {
    return (
      <StackScreen title="" contentContainerStyle={styles.content}>
        <QueryContent query={query} skeleton={<PlayerSkeleton />}>
          {() => null}
        </QueryContent>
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
      <FullWidthStream key={camera.id} camera={camera} />
      <PlayerActions camera={camera} cameras={cameras} />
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

function FullWidthStream({ camera }: { camera: Camera }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [isMuted, setIsMuted] = useState(true);

  function toggleMute(): void {
    void selectionAsync();
    setIsMuted(!isMuted);
  }

  return (
    <CameraStream
      camera={camera}
      width={width}
      isMuted={isMuted}
      hasFullscreenButton
      soundButton={
        <IconButton
          icon={isMuted ? 'volume-mute' : 'volume-high'}
          variant={isMuted ? 'scrim' : 'filled'}
          accessibilityLabel={isMuted ? t('cameras.player.unmute') : t('cameras.player.mute')}
          onPress={toggleMute}
        />
      }
      style={styles.fullWidth}
    />
  );
}

function PlayerSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock style={[styles.fullWidth, styles.videoSkeleton]} />
      <SkeletonBlock height={MIN_TOUCH_SIZE} style={corners.button} />
      <SkeletonBlock height={180} style={corners.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  fullWidth: { marginHorizontal: -spacing.lg },
  skeleton: { gap: spacing.md },
  videoSkeleton: { aspectRatio: VIDEO_ASPECT_RATIO, borderRadius: 0 },
});
