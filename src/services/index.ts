import { type ComponentType, createContext, use } from 'react';

import type { Backend } from '@/api/backend';
import type { ThemePreference } from '@/stores/appearance';

import type { LocationService } from './location';
import type { MapViewProps } from './map-view';

/** What an entry point hands to the app. */
export interface Services {
  backend: Backend;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  /** Makes system-drawn controls, such as the tab bar and the keyboard, follow the theme. */
  applySystemTheme: (theme: ThemePreference) => void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
