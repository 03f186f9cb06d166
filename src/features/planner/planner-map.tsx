import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { buildIncidentMarker } from '@/features/incidents/incident-display';
import { useIncidents } from '@/features/incidents/use-incidents';
import { buildRouteLines } from '@/features/routes/route-lines';
import { useRoutes } from '@/features/routes/use-routes';
import type { Position } from '@/lib/geometry';
import { useNow } from '@/lib/use-now';
import { useServices } from '@/services';
import type { MapPadding } from '@/services/map-view';

import { setEndpoint } from './journey-store';
import { buildEndpointMarkers, buildPlanLines, computeJourneyBounds } from './plan-overlays';
import type { Journey } from './use-journey';
import type { RoutePlan } from './use-route-plan';

const NETWORK_LINE_STYLE = { width: 3, offsetM: 15, isDimmed: true };

interface PlannerMapProps {
  journey: Journey;
  plan: RoutePlan | undefined;
  padding: MapPadding;
}

/** Draws the plan or, until there is one, the main roads that a plan can use. */
export function PlannerMap({ journey, plan, padding }: PlannerMapProps) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const now = useNow();
  const { routes } = useRoutes();
  const closureMarkers = useIncidents()
    .incidents.filter((incident) => incident.type === 'closure')
    .map((closure) => buildIncidentMarker(closure, routes, t));

  // A refreshed plan with the same extent must not undo the user's panning.
  const { south, west, north, east } = computeJourneyBounds(journey, plan);
  const focus = useMemo(() => ({ south, west, north, east }), [south, west, north, east]);

  function dropPin(position: Position): void {
    if (journey.promptedField) setEndpoint(journey.promptedField, { kind: 'pin', position });
  }

  return (
    <MapView
      accessibilityLabel={t('planner.map')}
      focus={focus}
      padding={padding}
      lines={
        plan
          ? buildPlanLines(plan, journey)
          : routes.flatMap((route) => buildRouteLines(route, now, NETWORK_LINE_STYLE))
      }
      markers={[...closureMarkers, ...buildEndpointMarkers(journey, t)]}
      onPress={dropPin}
    />
  );
}
