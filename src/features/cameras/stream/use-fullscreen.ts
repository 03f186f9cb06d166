import type { VideoView } from 'expo-video';
import { type RefObject, useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useIsForeground } from '@/lib/use-is-foreground';

/** Controls the system's full-screen player for the view in `viewRef`. */
export function useFullscreen(viewRef: RefObject<VideoView | null>) {
  const isForeground = useIsForeground();
  const [isFullscreen, setIsFullscreen] = useState(false);

  function enterFullscreen(): void {
    if (!viewRef.current) return;
    // Set first: Android's full screen is another activity, which puts the app in the background.
    setIsFullscreen(true);
    viewRef.current.enterFullscreen().catch(() => setIsFullscreen(false));
  }

  const exitFullscreen = useCallback(async () => {
    const handleExit = () => setIsFullscreen(false);
    // The call rejects only when the full screen is already gone.
    await viewRef.current?.exitFullscreen().then(handleExit, handleExit);
  }, [viewRef]);

  useEffect(() => {
    if (Platform.OS === 'ios' && isFullscreen && !isForeground) void exitFullscreen();
  }, [isFullscreen, isForeground, exitFullscreen]);

  return {
    isFullscreen,
    enterFullscreen,
    exitFullscreen,
    handleFullscreenExit: () => setIsFullscreen(false),
  };
}
