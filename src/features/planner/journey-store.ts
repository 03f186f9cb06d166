import { create } from 'zustand';

import type { Position } from '@/lib/geometry';

import type { Place } from './use-places';

export type EndpointField = 'origin' | 'destination';

export type Endpoint =
  | { kind: 'current-location' }
  | { kind: 'pin'; position: Position }
  | { kind: 'place'; position: Position; name: string };

interface JourneyState extends Record<EndpointField, Endpoint | null> {
  /** The endpoint that the user has asked to choose on the map. */
  pinField: EndpointField | null;
}

/** Shared by the planner and its picker. It holds positions, so it is not persisted. */
export const useJourneyStore = create<JourneyState>(() => ({
  origin: { kind: 'current-location' },
  destination: null,
  pinField: null,
}));

export function createPlaceEndpoint({ name, lat, lng }: Place): Endpoint {
  return { kind: 'place', name, position: { lat, lng } };
}

export function setEndpoint(field: EndpointField, endpoint: Endpoint): void {
  useJourneyStore.setState({ [field]: endpoint, pinField: null });
}

export function setPinField(pinField: EndpointField | null): void {
  useJourneyStore.setState({ pinField });
}

export function swapEndpoints(): void {
  useJourneyStore.setState(({ origin, destination }) => ({
    origin: destination,
    destination: origin,
    pinField: null,
  }));
}

export function resetJourney(): void {
  useJourneyStore.setState(useJourneyStore.getInitialState());
}
