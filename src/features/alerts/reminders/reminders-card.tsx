import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { formatDirection } from '@/features/routes/route-text';
import { useRoutes } from '@/features/routes/use-routes';
import { MAX_REMINDER_COUNT, useAlertPreferencesStore } from '@/stores/alert-preferences';

import { ActionRow, HintRow } from '../card-rows';
import { formatWeekdays } from './weekday-text';

export function RemindersCard() {
  const { t } = useTranslation();
  const { routes } = useRoutes();
  const reminders = useAlertPreferencesStore((state) => state.reminders);
  return (
    <Card>
      <ListRow icon="alarm" title={t('alerts.reminders.title')} />
      {reminders.length === 0 && <HintRow text={t('alerts.reminders.hint')} />}
      {reminders.map(({ id, time, days, routeId }) => {
        const route = routes.find((candidate) => candidate.id === routeId);
        return (
          <ListRow
            key={id}
            title={`${time} · ${formatWeekdays(days, t)}`}
            subtitle={route && [route.name, formatDirection(route)].filter(Boolean).join(' · ')}
            onPress={() => router.push({ pathname: '/reminder', params: { id } })}
          />
        );
      })}
      {reminders.length < MAX_REMINDER_COUNT ? (
        <ActionRow label={t('alerts.reminders.add')} onPress={() => router.push('/reminder')} />
      ) : (
        <HintRow text={t('alerts.reminders.limit', { limit: MAX_REMINDER_COUNT })} />
      )}
    </Card>
  );
}
