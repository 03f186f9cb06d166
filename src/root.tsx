import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { Providers } from '@/providers';
import type { Services } from '@/services';
import { hydrateStores } from '@/stores';
import { loadFonts } from '@/theme/fonts';

const routeContext = require.context('./app');

void SplashScreen.preventAutoHideAsync();

export function Root({ services }: { services: Services }) {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    // The first frame shows the stored theme and lists. No failure here may prevent the launch.
    void Promise.allSettled([loadFonts(), hydrateStores(), services.backend.cacheRestoration]).then(
      () => setIsLoaded(true),
    );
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
