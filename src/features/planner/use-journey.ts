import { useQuery } from '@tanstack/react-query';

import type { Position } from '@/lib/geometry';
import { useServices } from '@/services';
import { useLocation } from '@/services/use-location';

import { type Endpoint, type EndpointField, useJourneyStore } from './journey-store';

export interface LocationProblem {
  cause: 'undetermined' | 'denied' | 'unavailable';
  onResolve: () => void;
}

/** An endpoint's position is undefined until it has been chosen and located. */
export interface Journey extends Record<EndpointField, Position | undefined> {
  /** The endpoint that the screen is asking for, and that a press on the map sets. */
  promptedField: EndpointField | undefined;
  locationProblem: LocationProblem | undefined;
}

/** The order in which the screen asks for missing endpoints. */
const PROMPT_ORDER = ['destination', 'origin'] as const;

/** Never shows the permission prompt by itself. Both values are undefined while locating. */
function useCurrentPosition(isEnabled: boolean): {
  position?: Position;
  problem?: LocationProblem;
} {
  const { location } = useServices();
  const { permission, requestPermission } = useLocation();
  const query = useQuery({
    queryKey: ['planner-position'],
    queryFn: () => location.getCurrentPosition(),
    enabled: isEnabled && permission === 'granted',
    gcTime: 0,
  });

  if (!isEnabled) return {};
  if (permission === 'undetermined') {
    return { problem: { cause: permission, onResolve: () => void requestPermission() } };
  }
  if (permission === 'denied') {
    return { problem: { cause: permission, onResolve: location.openSettings } };
  }
  if (query.isLoadingError) {
    return { problem: { cause: 'unavailable', onResolve: () => void query.refetch() } };
  }
  return { position: query.data };
}

export function useJourney(): Journey {
  const state = useJourneyStore();
  const isCurrentLocation = (field: EndpointField) => state[field]?.kind === 'current-location';
  const { position, problem } = useCurrentPosition(PROMPT_ORDER.some(isCurrentLocation));

  function getPosition(endpoint: Endpoint | null): Position | undefined {
    return endpoint?.kind === 'current-location' ? position : endpoint?.position;
  }

  const missingField = PROMPT_ORDER.find(
    (field) => state[field] === null || (isCurrentLocation(field) && problem !== undefined),
  );
  return {
    origin: getPosition(state.origin),
    destination: getPosition(state.destination),
    promptedField: state.pinField ?? missingField,
    locationProblem: problem,
  };
}
