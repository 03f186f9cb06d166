import { useTranslation } from 'react-i18next';

import { Card, SeparatedRows } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { SkeletonRows } from '@/components/skeleton';
import { IncidentRow } from '@/features/incidents/incident-row';
import { useIncidents } from '@/features/incidents/use-incidents';
import type { Route } from '@/features/routes/route-rules';

/** The active incidents on both directions of a road. */
export function RoadIncidentsCard({ roadRoutes }: { roadRoutes: Route[] }) {
  const { t } = useTranslation();
  const { query, freshness, incidents } = useIncidents();
  const roadIncidents = incidents.filter((incident) =>
    roadRoutes.some(({ id }) => id === incident.routeId),
  );

  // Without a live feed, an empty list does not show that the road is clear.
  const emptyRow =
    freshness.status === 'live' ? (
      <ListRow icon="checkmark-circle" iconColor="success" title={t('incidents.noneOnRoad')} />
    ) : (
      <ListRow icon="help-circle" iconColor="textSecondary" title={t('incidents.unavailable')} />
    );

  return (
    <Card>
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={1} rowHeight={60} />}>
        {() => (
          <SeparatedRows>
            {roadIncidents.length === 0 && emptyRow}
            {roadIncidents.map((incident) => (
              <IncidentRow key={incident.id} incident={incident} routes={roadRoutes} />
            ))}
          </SeparatedRows>
        )}
      </QueryContent>
    </Card>
  );
}
