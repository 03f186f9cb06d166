import { registerRootComponent } from 'expo';

import { createBackend } from '@/api/backend';
import { Root } from '@/root';
import type { Services } from '@/services';
import { phoneLocation } from '@/services/native/phone-location';
import { PhoneMapView } from '@/services/native/phone-map-view';
import { secureCredentialStore } from '@/services/native/secure-credential-store';
import { applySystemTheme } from '@/services/native/system-theme';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services: Services = {
  backend: createBackend(apiUrl, secureCredentialStore),
  location: phoneLocation,
  MapView: PhoneMapView,
  applySystemTheme,
};

registerRootComponent(() => <Root services={services} />);
