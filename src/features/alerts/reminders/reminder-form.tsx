import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card, CardBody } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import {
  deleteReminder,
  type Reminder,
  saveReminder,
  useAlertPreferencesStore,
} from '@/stores/alert-preferences';

import { usePushPermission } from '../permission/use-push-permission';
import { TimeField } from '../time-field';
import { RoutePicker } from './route-picker';
import { WeekdayPicker } from './weekday-picker';

interface ReminderDraft extends Omit<Reminder, 'routeId'> {
  routeId: string | undefined;
}

function createDraft(): ReminderDraft {
  const [routeId] = useAlertPreferencesStore.getState().followedRoutes;
  return { id: randomUUID(), time: '08:00', days: [1, 2, 3, 4, 5], routeId };
}

export function ReminderForm({ reminder }: { reminder: Reminder | undefined }) {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();
  const [draft, setDraft] = useState<ReminderDraft>(reminder ?? createDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitDraft(): void {
    setIsSubmitted(true);
    if (draft.routeId === undefined || draft.days.length === 0) return;
    saveReminder({ ...draft, routeId: draft.routeId });
    if (permission === 'undetermined') void requestPermission();
    router.back();
  }

  return (
    <>
      <Card>
        <TimeField
          label={t('alerts.reminders.time')}
          time={draft.time}
          onChange={(time) => setDraft({ ...draft, time })}
        />
      </Card>
      <Card>
        <ListRow icon="calendar" title={t('alerts.reminders.days')} />
        <CardBody>
          <WeekdayPicker days={draft.days} onChange={(days) => setDraft({ ...draft, days })} />
          {draft.days.length === 0 && <FieldError message={t('alerts.reminders.daysRequired')} />}
        </CardBody>
      </Card>
      <Card>
        <ListRow icon="car" title={t('alerts.reminders.route')} />
        <CardBody>
          <RoutePicker
            routeId={draft.routeId}
            onChange={(routeId) => setDraft({ ...draft, routeId })}
          />
          {isSubmitted && draft.routeId === undefined && (
            <FieldError message={t('alerts.reminders.routeRequired')} />
          )}
        </CardBody>
      </Card>
      {permission === 'undetermined' && (
        <Text variant="caption" color="textSecondary" isCentred>
          {t('alerts.permission.reason')}
        </Text>
      )}
      <Button label={t('alerts.reminders.save')} onPress={submitDraft} />
      {reminder && (
        <Button
          variant="secondary"
          icon="trash"
          label={t('alerts.reminders.delete')}
          onPress={() => {
            deleteReminder(reminder.id);
            router.back();
          }}
        />
      )}
    </>
  );
}

function FieldError({ message }: { message: string }) {
  return (
    <Text role="alert" aria-live="polite" variant="captionStrong" color="danger">
      {message}
    </Text>
  );
}
