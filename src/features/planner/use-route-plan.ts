import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { type ApiClient, unwrapResult } from '@/api/client';
import type { Schemas } from '@/api/types';
import { measureDistanceM } from '@/lib/geometry';
import { MINUTE_MS } from '@/lib/time';
import { useServices } from '@/services';

import type { Journey } from './use-journey';

export type RoutePlan = Schemas['RoutePlan'];
export type RoutePlanLeg = Schemas['RoutePlanLeg'];

type PlanRefusal = 'originTooFar' | 'destinationTooFar' | 'samePosition' | 'noMainRoad';

export type PlanResult =
  { plan: RoutePlan; refusal?: never } | { plan?: never; refusal: PlanRefusal };

async function fetchPlan(
  client: ApiClient,
  body: Schemas['RoutePlanRequest'],
): Promise<PlanResult> {
  if (measureDistanceM(body.origin, body.destination) === 0) return { refusal: 'samePosition' };

  const result = await client.POST('/route-plans', { body });
  if (result.error?.code === 'too_far_from_road') {
    return { refusal: result.error.field === 'origin' ? 'originTooFar' : 'destinationTooFar' };
  }
  const plan = unwrapResult(result);
  return plan.legs.length > 0 ? { plan } : { refusal: 'noMainRoad' };
}

/** The key holds positions, so this is not a persisted list query, and it ends with the screen. */
export function useRoutePlan({ origin, destination }: Journey): UseQueryResult<PlanResult> {
  const { client } = useServices().backend;
  return useQuery({
    // Under `routes`, so that a traffic update announced by the server also refreshes the plan.
    queryKey: ['routes', 'plan', origin, destination],
    queryFn: origin && destination ? () => fetchPlan(client, { origin, destination }) : skipToken,
    enabled: useIsFocused(),
    refetchInterval: MINUTE_MS,
    gcTime: 0,
  });
}
