import { registerRootComponent } from 'expo';

import { createBackend } from '@/api/backend';
import { startCarApp } from '@/features/car/start-car-app';
import { PremiumAdBanner } from '@/features/premium/premium-ad-banner';
import { Root } from '@/root';
import type { Services } from '@/services';
import { loadCarScreen } from '@/services/native/load-car-screen';
import { phoneLocation } from '@/services/native/phone-location';
import { PhoneMapView } from '@/services/native/phone-map-view';
import { createPhonePush } from '@/services/native/phone-push';
import { PhoneTimePicker } from '@/services/native/phone-time-picker';
import { secureCredentialStore } from '@/services/native/secure-credential-store';
import { storeBilling } from '@/services/native/store-billing';
import { applySystemTheme } from '@/services/native/system-theme';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services: Services = {
  backend: createBackend(apiUrl, secureCredentialStore),
  billing: storeBilling,
  location: phoneLocation,
  push: createPhonePush(),
  AdSlot: PremiumAdBanner,
  TimePicker: PhoneTimePicker,
  MapView: PhoneMapView,
  applySystemTheme,
};

const carScreen = loadCarScreen();
if (carScreen) startCarApp(carScreen, services);

registerRootComponent(() => <Root services={services} />);
