import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/theme';

import type { Camera } from '../camera-rules';
import { PlayerActions } from './player-actions';
import { CameraStream } from '../stream/camera-stream';
import { OpenPageButton } from '../stream/open-page-button';
import { SoundButton } from '../stream/sound-button';

interface CameraPlayerProps {
  camera: Camera;
  cameras: Camera[];
}

/** The stream from edge to edge, and the buttons beneath it. */
export function CameraPlayer({ camera, cameras }: CameraPlayerProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [isMuted, setIsMuted] = useState(true);
  // A stream that passes the server's probe can still fail on the phone.
  const [isUnavailable, setIsUnavailable] = useState(false);
  const hasFailedStream =
    camera.streamUrl !== null && (camera.status === 'offline' || isUnavailable);
  return (
    <>
      <CameraStream
        camera={camera}
        width={width}
        isMuted={isMuted}
        hasFullscreenButton
        soundButton={
          <SoundButton
            isMuted={isMuted}
            accessibilityLabel={isMuted ? t('cameras.player.unmute') : t('cameras.player.mute')}
            onPress={() => setIsMuted(!isMuted)}
          />
        }
        onStateChange={({ phase }) => setIsUnavailable(phase === 'unavailable')}
        style={styles.stream}
      />
      <PlayerActions camera={camera} cameras={cameras} />
      {hasFailedStream && <OpenPageButton camera={camera} variant="secondary" />}
    </>
  );
}

const styles = StyleSheet.create({
  stream: { marginHorizontal: -spacing.lg },
});
