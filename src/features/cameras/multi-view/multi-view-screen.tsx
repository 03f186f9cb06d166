import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { MessageState } from '@/components/message-state';
import { QueryContent } from '@/components/query-content';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { StackScreen } from '@/components/stack-screen';
import { corners, spacing } from '@/theme';

import { VIDEO_ASPECT_RATIO } from '../stream/camera-stream';
import { useCameras } from '../use-cameras';
import { AddCameraButton } from './add-camera-button';
import { MultiViewStream } from './multi-view-stream';
import { SuggestedCameras } from './suggested-cameras';
import { useMultiView } from './use-multi-view';
import { useUnmutedCamera } from './use-unmuted-camera';

function openPicker(): void {
  router.navigate('/camera-picker');
}

export function MultiViewScreen() {
  const { t } = useTranslation();
  const { query, cameras } = useCameras();
  const { selectedCameras, limit, removeCamera } = useMultiView(cameras);
  const { unmutedCameraId, setFailing } = useUnmutedCamera(selectedCameras);

  function renderStreams() {
    if (selectedCameras.length === 0) return <EmptyMultiView />;
    return (
      <>
        {selectedCameras.map((camera) => (
          <MultiViewStream
            key={camera.id}
            camera={camera}
            isMuted={camera.id !== unmutedCameraId}
            onRemove={() => removeCamera(camera.id)}
            onFailingChange={(isFailing) => setFailing(camera.id, isFailing)}
          />
        ))}
        <AddCameraButton streamCount={selectedCameras.length} limit={limit} onAdd={openPicker} />
      </>
    );
  }

  return (
    <StackScreen title={t('cameras.multiView.title')}>
      <QueryContent query={query} skeleton={<MultiViewSkeleton />}>
        {renderStreams}
      </QueryContent>
      <SuggestedCameras cameras={cameras} />
    </StackScreen>
  );
}

function EmptyMultiView() {
  const { t } = useTranslation();
  return (
    <Card>
      <MessageState
        icon="albums"
        title={t('cameras.multiView.emptyTitle')}
        message={t('cameras.multiView.emptyMessage')}
        action={{ icon: 'add', label: t('cameras.multiView.add'), onPress: openPicker }}
      />
    </Card>
  );
}

function MultiViewSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock style={styles.streamSkeleton} />
      <SkeletonBlock style={styles.streamSkeleton} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  streamSkeleton: { ...corners.card, aspectRatio: VIDEO_ASPECT_RATIO },
});
