import { Image, type ImageSource } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SECOND_MS } from '@/lib/time';
import { useNow } from '@/lib/use-now';
import { createThemedStyles } from '@/theme';

import type { Camera } from '../camera-rules';
import { useIsInView } from '../use-is-in-view';
import { POSTERS } from './posters';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;
const MAX_MEMORY_CACHE_BYTES = 96 * 1024 * 1024;

// Every refresh caches another decoded thumbnail, and on iOS the cache has no limit by default.
if (Platform.OS === 'ios') Image.configureCache({ maxMemoryCost: MAX_MEMORY_CACHE_BYTES });

/** Counts refresh intervals, and stops counting while the screen is out of view. */
function useRefreshIndex(): number {
  const isInView = useIsInView();
  const currentIndex = Math.floor(useNow() / REFRESH_INTERVAL_MS);
  const [index, setIndex] = useState(currentIndex);
  if (isInView && index !== currentIndex) setIndex(currentIndex);
  return index;
}

/** `cacheKey` bypasses the image cache, and the parameter bypasses HTTP caches. */
function buildThumbnailSource(url: string, refreshIndex: number): ImageSource {
  // An existing query can be signed, and another parameter would invalidate the signature.
  const uri = url.includes('?') ? url : `${url}?refresh=${refreshIndex}`;
  return { uri, cacheKey: `${url}:${refreshIndex}` };
}

interface CameraStillProps {
  camera: Camera;
  style: StyleProp<ViewStyle>;
  /** `isThumbnailShown` is false while the picture is the poster. */
  renderOverlay?: (isThumbnailShown: boolean) => ReactNode;
}

/** The camera's latest thumbnail over its poster. An offline camera has only a dimmed poster. */
export function CameraStill({ camera, style, renderOverlay }: CameraStillProps) {
  const styles = useStyles();
  const refreshIndex = useRefreshIndex();
  const [isLoaded, setIsLoaded] = useState(false);
  const isOffline = camera.status === 'offline';
  const thumbnailUrl = isOffline ? null : camera.thumbnailUrl;
  if (thumbnailUrl === null && isLoaded) setIsLoaded(false);

  return (
    <View style={[styles.still, style]}>
      <Image source={POSTERS[camera.posterId]} style={StyleSheet.absoluteFill} />
      {thumbnailUrl !== null && (
        <Image
          testID={`thumbnail-${camera.id}`}
          source={buildThumbnailSource(thumbnailUrl, refreshIndex)}
          cachePolicy="memory"
          onLoad={() => setIsLoaded(true)}
          onError={() => setIsLoaded(false)}
          style={[StyleSheet.absoluteFill, !isLoaded && styles.hidden]}
        />
      )}
      {isOffline && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
      {renderOverlay?.(isLoaded)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  still: { overflow: 'hidden', backgroundColor: colors.surfaceRaised },
  hidden: { opacity: 0 },
  scrim: { backgroundColor: colors.scrim },
}));
