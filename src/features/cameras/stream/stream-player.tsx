import { useIsFocused } from 'expo-router';
import type { VideoView } from 'expo-video';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { useIsForeground } from '@/lib/use-is-foreground';
import { themes } from '@/theme';

import type { Camera } from '../camera-rules';
import { StreamOverlay } from './stream-overlay';
import { StreamUnavailable } from './stream-unavailable';
import { StreamVideo } from './stream-video';
import { useFullscreen } from './use-fullscreen';
import { useRecordView } from './use-record-view';
import {
  isStreamFailing,
  type PlaybackEvent,
  type StreamState,
  useStreamState,
} from './use-stream-state';
import { CameraStill } from '../tiles/camera-still';

export interface StreamPlayerProps {
  camera: Camera;
  url: string;
  isMuted: boolean;
  soundButton: ReactNode;
  /** Replaces the status in the pill. */
  title?: string;
  hasFullscreenButton?: boolean;
  onStateChange: (state: StreamState) => void;
}

/** Plays `url` with retries, and only while the screen is in view. */
export function StreamPlayer({
  camera,
  url,
  isMuted,
  soundButton,
  title,
  hasFullscreenButton,
  onStateChange,
}: StreamPlayerProps) {
  const { t } = useTranslation();
  const viewRef = useRef<VideoView>(null);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { isFullscreen, enterFullscreen, exitFullscreen, handleFullscreenExit } =
    useFullscreen(viewRef);
  const [state, dispatch] = useStreamState(camera.status === 'online');
  const recordView = useRecordView(camera.id);
  const isInView = isFocused && (isForeground || isFullscreen);

  const reportState = useEffectEvent(onStateChange);
  useEffect(() => reportState(state), [state]);

  useEffect(() => {
    if (!isInView) dispatch('buffering');
  }, [isInView, dispatch]);

  async function handlePlaybackEvent(event: PlaybackEvent): Promise<void> {
    if (event === 'watched') recordView();
    // A full screen that outlived its view would stay open and black.
    if (event === 'failed' && isFullscreen) await exitFullscreen();
    dispatch(event);
  }

  if (state.phase === 'unavailable') {
    return <StreamUnavailable camera={camera} onRetry={() => dispatch('restartRequested')} />;
  }
  return (
    <>
      {state.phase === 'playing' ? (
        <View style={[StyleSheet.absoluteFill, styles.letterbox]} />
      ) : (
        <CameraStill camera={camera} style={StyleSheet.absoluteFill} />
      )}
      {isInView && state.phase !== 'backoff' && (
        <StreamVideo
          ref={viewRef}
          url={url}
          accessibilityLabel={t('cameras.player.video', { name: camera.name })}
          isMuted={isMuted}
          isFullscreen={isFullscreen}
          onFullscreenExit={handleFullscreenExit}
          onEvent={(event) => void handlePlaybackEvent(event)}
        />
      )}
      <StreamOverlay state={state} title={title}>
        {!isStreamFailing(state) && soundButton}
        {hasFullscreenButton && (
          <IconButton
            icon="expand"
            variant="scrim"
            accessibilityLabel={t('cameras.player.fullscreen')}
            isDisabled={state.phase !== 'playing'}
            onPress={enterFullscreen}
          />
        )}
      </StreamOverlay>
    </>
  );
}

const styles = StyleSheet.create({
  letterbox: { backgroundColor: themes.dark.colors.background },
});
