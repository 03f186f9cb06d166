import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import type { Route } from '@/features/routes/route-rules';
import { formatDirection } from '@/features/routes/route-text';
import { useRoutes } from '@/features/routes/use-routes';
import { joinDetails } from '@/lib/text';
import {
  MAX_REMINDER_COUNT,
  type Reminder,
  useAlertPreferencesStore,
} from '@/stores/alert-preferences';

import { ActionRow, HintRow } from '../card-rows';
import { formatWeekdays } from './weekday-text';

export function RemindersCard() {
  const { t } = useTranslation();
  const reminders = useAlertPreferencesStore((state) => state.reminders);
  return (
    <Card>
      <ListRow icon="alarm" title={t('alerts.reminders.title')} />
      {reminders.length === 0 && <HintRow text={t('alerts.reminders.hint')} />}
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} />
      ))}
      {reminders.length < MAX_REMINDER_COUNT ? (
        <ActionRow label={t('alerts.reminders.add')} onPress={() => router.navigate('/reminder')} />
      ) : (
        <HintRow text={t('alerts.reminders.limit', { limit: MAX_REMINDER_COUNT })} />
      )}
    </Card>
  );
}

function ReminderRow({ reminder: { id, time, days, routeId } }: { reminder: Reminder }) {
  const { t } = useTranslation();
  const { query } = useRoutes();

  function formatRoute(routes: Route[]): string {
    const route = routes.find((candidate) => candidate.id === routeId);
    if (!route) return t('alerts.routes.unknown');
    return joinDetails(route.name, formatDirection(route));
  }

  return (
    <ListRow
      title={`${time} · ${formatWeekdays(days, t)}`}
      subtitle={query.data && formatRoute(query.data.items)}
      onPress={() => router.navigate({ pathname: '/reminder', params: { id } })}
    />
  );
}
