import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card, CardBody } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { openPaywall } from '@/features/premium/open-paywall';
import { PremiumBadge } from '@/features/premium/premium-badge';
import { DAY_MS } from '@/lib/time';
import { useNow } from '@/lib/use-now';
import { useIsPremium } from '@/stores/entitlement';

import { computeBarExtent } from './forecast-bars';
import { ForecastRow } from './forecast-row';
import { findForecastDay, type Plateau } from '../plateau-rules';

const DAY_OFFSETS = [0, 1, 2, 3];

/** A free user gets today, and the outline of the other days. */
export function ForecastCard({ plateau }: { plateau: Plateau }) {
  const { t } = useTranslation();
  const now = useNow();
  const isPremium = useIsPremium();
  const rows = DAY_OFFSETS.map((dayOffset) => {
    const instant = now + dayOffset * DAY_MS;
    const isToday = dayOffset === 0;
    const isLocked = !isToday && !isPremium;
    return {
      instant,
      isToday,
      isLocked,
      day: isLocked ? undefined : findForecastDay(plateau, instant),
    };
  });
  const visibleDays = rows.flatMap((row) => row.day ?? []);
  return (
    <Card>
      <ListRow
        icon="calendar"
        title={t('plateaus.forecast.title')}
        accessory={!isPremium && <PremiumBadge />}
      />
      {rows.map((row, index) => (
        <ForecastRow
          key={index}
          {...row}
          bar={row.day ? computeBarExtent(row.day, visibleDays) : null}
        />
      ))}
      {!isPremium && (
        <CardBody>
          <Button
            icon="lock-open"
            label={t('plateaus.forecast.unlock')}
            onPress={() => openPaywall('plateaus')}
          />
        </CardBody>
      )}
    </Card>
  );
}
