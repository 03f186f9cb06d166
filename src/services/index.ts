import { type ComponentType, createContext, use } from 'react';

import type { Backend } from '@/api/backend';
import type { ThemePreference } from '@/stores/appearance';

import type { Billing } from './billing';
import type { LocationService } from './location';
import type { MapViewProps } from './map-view';
import type { PushService } from './push';
import type { TimePickerProps } from './time-picker';

/** What an entry point hands to the app. */
export interface Services {
  backend: Backend;
  billing: Billing;
  location: LocationService;
  push: PushService;
  AdSlot: ComponentType;
  TimePicker: ComponentType<TimePickerProps>;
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
