import { useIsFocused } from 'expo-router';

import { useIsForeground } from '@/lib/use-is-foreground';

/** False while the calling screen is covered or the app is in the background. */
export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
