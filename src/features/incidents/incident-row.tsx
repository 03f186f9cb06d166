import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { ListRow } from '@/components/list-row';
import type { Route } from '@/features/routes/route-rules';
import { formatAge } from '@/i18n/format';
import { useNow } from '@/lib/use-now';

import { formatIncidentTitle, INCIDENT_APPEARANCES } from './incident-display';
import type { Incident } from './use-incidents';

/** Fits a title such as "Yol çalışması · Moloz" on one line. */
const MIN_TEXT_WIDTH = 155;

export function IncidentRow({ incident, routes }: { incident: Incident; routes: Route[] }) {
  const { t } = useTranslation();
  const now = useNow();
  const { icon, color } = INCIDENT_APPEARANCES[incident.type];
  const isConfirmed = incident.status === 'confirmed';
  const title = formatIncidentTitle(incident, routes, t);
  const age = formatAge(incident.reportedAt, now, t);
  const subtitle =
    incident.reportCount > 0
      ? `${age} · ${t('incidents.reportCount', { count: incident.reportCount })}`
      : age;
  const status = t(`incidents.status.${incident.status}`);
  return (
    <ListRow
      accessibilityLabel={`${title}, ${subtitle}, ${status}`}
      icon={icon}
      iconColor={isConfirmed ? color : 'textSecondary'}
      title={title}
      subtitle={subtitle}
      minTextWidth={MIN_TEXT_WIDTH}
      accessory={<Badge label={status} color={isConfirmed ? 'success' : 'textSecondary'} />}
    />
  );
}
