import './preview.css';

import { registerRootComponent } from 'expo';
import { type ComponentType, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { createBackend } from '@/api/backend';
import { startCarApp } from '@/features/car/start-car-app';
import { PremiumAdBanner } from '@/features/premium/premium-ad-banner';
import { Root } from '@/root';
import type { Services } from '@/services';
import { loadCarScreen } from '@/services/native/load-car-screen';
import { applySystemTheme } from '@/services/native/system-theme';
import { storageCredentialStore } from '@test/fakes/credential-store';

import { serverUrl } from './addresses';
import { RecordedPushOverlay } from './services/recorded-push-overlay';
import { standInBilling } from './services/stand-in-billing';
import { standInLocation } from './services/stand-in-location';
import { standInPush } from './services/stand-in-push';

const isBrowser = Platform.OS === 'web';

/** Defers the import, because each implementation fails to load on the other platform. */
function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const Component = lazy(async () => ({ default: await loadComponent() })) as ComponentType<Props>;
  return function LazyComponent(props) {
    return (
      <Suspense>
        <Component {...props} />
      </Suspense>
    );
  };
}

const services: Services = {
  backend: createBackend(serverUrl, storageCredentialStore),
  billing: standInBilling,
  location: standInLocation,
  push: standInPush,
  AdSlot: PremiumAdBanner,
  TimePicker: createLazyComponent(async () =>
    isBrowser
      ? (await import('./services/browser-time-picker')).BrowserTimePicker
      : (await import('@/services/native/phone-time-picker')).PhoneTimePicker,
  ),
  MapView: createLazyComponent(async () =>
    isBrowser
      ? (await import('./map/leaflet-map-view')).LeafletMapView
      : (await import('@/services/native/phone-map-view')).PhoneMapView,
  ),
  applySystemTheme: isBrowser ? () => undefined : applySystemTheme,
};

const carScreen = loadCarScreen();
if (carScreen) startCarApp(carScreen, services);

registerRootComponent(() => (
  <>
    <Root services={services} />
    <RecordedPushOverlay />
  </>
));
