import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type Ref, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { usePlaybackMonitor } from './use-playback-monitor';
import type { PlaybackEvent } from './use-stream-state';

interface StreamVideoProps {
  ref: Ref<VideoView>;
  url: string;
  accessibilityLabel: string;
  isMuted: boolean;
  isFullscreen: boolean;
  onFullscreenExit: () => void;
  onEvent: (event: PlaybackEvent) => void;
}

function configurePlayer(player: VideoPlayer): void {
  // In any other mode even a muted stream can stop the driver's music.
  player.audioMixingMode = 'mixWithOthers';
  player.muted = true;
  player.play();
}

function setMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

/** One attempt to play a stream. It starts at the live edge, and unmounting releases the player. */
export function StreamVideo({
  url,
  isMuted,
  isFullscreen,
  onEvent,
  ...viewProps
}: StreamVideoProps) {
  // A feed can renew the ticket in `url` at every read, which must not interrupt playback.
  const [uri] = useState(url);
  const player = useVideoPlayer({ uri, contentType: 'hls' }, configurePlayer);
  usePlaybackMonitor(player, isFullscreen, onEvent);

  // An inline stream plays whenever it can. A mute or pause in full screen is undone on return.
  useEffect(() => {
    if (isFullscreen) return;
    setMuted(player, isMuted);
    if (player.status === 'readyToPlay') player.play();
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay') player.play();
    });
    return () => subscription.remove();
  }, [player, isMuted, isFullscreen]);

  return (
    <VideoView
      player={player}
      contentFit="contain"
      // On iOS this also governs the full screen, which needs its close button.
      nativeControls={isFullscreen}
      requiresLinearPlayback
      allowsVideoFrameAnalysis={false}
      fullscreenOptions={{ enable: true, orientation: 'landscape', autoExitOnRotate: true }}
      // Android's default surface ignores rounded corners and overlapping views.
      surfaceType="textureView"
      style={styles.video}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
