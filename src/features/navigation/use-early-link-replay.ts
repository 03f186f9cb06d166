import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';

/**
 * The router misses a link that arrives after it has read the launch link and before it has
 * subscribed. A Siri command can arrive then, because it launches the app before it opens its link.
 */
export function useEarlyLinkReplay(isRouterMounted: boolean): void {
  const earlyUrlRef = useRef<string>(null);

  useEffect(() => {
    if (isRouterMounted) {
      if (earlyUrlRef.current) void Linking.openURL(earlyUrlRef.current);
      return;
    }
    const subscription = Linking.addEventListener('url', ({ url }) => {
      earlyUrlRef.current = url;
    });
    return () => subscription.remove();
  }, [isRouterMounted]);
}
