import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { joinDetails } from '@/lib/text';
import { useNow } from '@/lib/use-now';

import { isReadingFresh, type PlateauList } from '../plateau-rules';
import { formatStaleLabel, formatTemperature } from '../plateau-text';

export function CityCard({ list }: { list: PlateauList }) {
  const { t } = useTranslation();
  const now = useNow();
  const { cityTempC, cityCondition, cityUpdatedAt } = list;
  const temperature = formatTemperature(cityTempC);
  const details = [
    cityTempC === null && t('common.freshness.noData'),
    cityCondition && t(`plateaus.condition.${cityCondition}`),
    formatStaleLabel(cityUpdatedAt, now, t),
  ].filter(Boolean);
  return (
    <Card>
      <ListRow
        icon="business"
        iconColor="textSecondary"
        title={t('plateaus.city')}
        subtitle={details.length > 0 ? joinDetails(...details) : undefined}
        accessibilityLabel={[t('plateaus.city'), temperature, ...details].join(', ')}
        accessory={
          <Text
            variant="value"
            color={isReadingFresh(cityUpdatedAt, now) ? 'text' : 'textSecondary'}
          >
            {temperature}
          </Text>
        }
      />
    </Card>
  );
}
