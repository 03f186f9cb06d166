import type { Position } from '@/lib/geometry';

import { type Endpoint, type EndpointField, useJourneyStore } from './journey-store';
import { type LocationProblem, useCurrentPosition } from './use-current-position';

/** An endpoint's position is undefined until it has been chosen and located. */
export interface Journey extends Record<EndpointField, Position | undefined> {
  /** The endpoint that the screen is asking for, and that a press on the map sets. */
  promptedField: EndpointField | undefined;
  locationProblem: LocationProblem | undefined;
}

/** The order in which the screen asks for missing endpoints. */
const PROMPT_ORDER = ['destination', 'origin'] as const;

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
