import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useEarlyLinkReplay } from '@/features/navigation/use-early-link-replay';
import { Providers } from '@/providers';
import type { Services } from '@/services';
import { loadLaunchResources } from '@/services/load-launch-resources';

const routeContext = require.context('./app');

void SplashScreen.preventAutoHideAsync();

export function Root({ services }: { services: Services }) {
  const [isLoaded, setIsLoaded] = useState(false);
  useEarlyLinkReplay(isLoaded);

  useEffect(() => {
    void loadLaunchResources(services.backend).then(() => setIsLoaded(true));
  }, [services]);

  useEffect(() => {
    if (isLoaded) SplashScreen.hide();
  }, [isLoaded]);

  if (!isLoaded) return null;
  return (
    <Providers services={services}>
      <ExpoRoot context={routeContext} />
    </Providers>
  );
}
