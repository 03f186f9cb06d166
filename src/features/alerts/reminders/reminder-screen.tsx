import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { MessageState } from '@/components/message-state';
import { NotFoundScreen } from '@/components/not-found-screen';
import { StackScreen } from '@/components/stack-screen';
import { MAX_REMINDER_COUNT, useAlertPreferencesStore } from '@/stores/alert-preferences';
import { useIsPremium } from '@/stores/entitlement';

import { HintRow } from '../card-rows';
import { LockedRow } from '../locked-row';
import { ReminderForm } from './reminder-form';

/** Edits the reminder in the `id` parameter, or adds one without it. */
export function ReminderScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const isPremium = useIsPremium();
  // Read once, so that saving or deleting does not change the screen while it is closing.
  const [reminders] = useState(useAlertPreferencesStore.getState().reminders);
  const reminder = reminders.find((candidate) => candidate.id === id);
  const title = reminder ? t('alerts.reminders.edit') : t('alerts.reminders.add');

  if (id !== undefined && !reminder) return <NotFoundScreen />;
  if (!isPremium) {
    return (
      <StackScreen title={title}>
        <Card>
          <LockedRow icon="alarm" title={t('alerts.reminders.title')} benefit="reminders" />
          <HintRow text={t('alerts.reminders.hint')} />
        </Card>
      </StackScreen>
    );
  }
  return (
    <StackScreen title={title}>
      {reminder || reminders.length < MAX_REMINDER_COUNT ? (
        <ReminderForm reminder={reminder} />
      ) : (
        <MessageState
          icon="alarm"
          title={t('alerts.reminders.limit', { limit: MAX_REMINDER_COUNT })}
        />
      )}
    </StackScreen>
  );
}
