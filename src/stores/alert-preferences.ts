import * as v from 'valibot';

import { createPersistedStore } from './create-persisted-store';
import { useIsPremium } from './entitlement';

export const FREE_ROUTE_LIMIT = 2;
export const MAX_REMINDER_COUNT = 20;
export const SENSITIVITIES = ['low', 'medium', 'high'] as const;
/** ISO weekdays: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** `HH:mm` in Trabzon. */
const clockTimeSchema = v.pipe(v.string(), v.isoTime());

const reminderSchema = v.object({
  id: v.string(),
  time: clockTimeSchema,
  days: v.pipe(v.array(v.picklist(WEEKDAYS)), v.nonEmpty()),
  routeId: v.string(),
});

export type Reminder = v.InferOutput<typeof reminderSchema>;

export const useAlertPreferencesStore = createPersistedStore({
  name: 'alert-preferences',
  version: 1,
  fields: {
    /** Ordered by the date followed. */
    followedRoutes: v.fallback(v.array(v.string()), []),
    sensitivity: v.fallback(v.picklist(SENSITIVITIES), 'medium'),
    /** Separate from the times, so that switching quiet hours off does not lose them. */
    hasQuietHours: v.fallback(v.boolean(), true),
    quietStart: v.fallback(clockTimeSchema, '23:00'),
    quietEnd: v.fallback(clockTimeSchema, '07:00'),
    morningSummary: v.fallback(v.nullable(clockTimeSchema), null),
    eveningSummary: v.fallback(v.nullable(clockTimeSchema), null),
    snowAlertPlateaus: v.fallback(v.array(v.string()), []),
    reminders: v.fallback(v.array(reminderSchema), []),
    pushToken: v.fallback(v.nullable(v.string()), null),
    /** True while the server may hold an alert, so that removing the last one is sent too. */
    hasAlertsOnServer: v.fallback(v.boolean(), false),
  },
});

type AlertPreferences = ReturnType<typeof useAlertPreferencesStore.getState>;

export function hasAnyAlert(preferences: AlertPreferences): boolean {
  return (
    preferences.followedRoutes.length > 0 ||
    preferences.snowAlertPlateaus.length > 0 ||
    preferences.reminders.length > 0 ||
    preferences.morningSummary !== null ||
    preferences.eveningSummary !== null
  );
}

/** A route is `paused` when it was followed with Premium and is now beyond the free limit. */
export function useFollowStatus(routeId: string): 'active' | 'paused' | 'unfollowed' {
  const index = useAlertPreferencesStore((state) => state.followedRoutes.indexOf(routeId));
  const isPremium = useIsPremium();
  if (index === -1) return 'unfollowed';
  return isPremium || index < FREE_ROUTE_LIMIT ? 'active' : 'paused';
}

function setMembership(ids: string[], id: string, isMember: boolean): string[] {
  return isMember ? [...new Set([...ids, id])] : ids.filter((otherId) => otherId !== id);
}

export function setRouteFollowed(routeId: string, isFollowed: boolean): void {
  useAlertPreferencesStore.setState(({ followedRoutes }) => ({
    followedRoutes: setMembership(followedRoutes, routeId, isFollowed),
  }));
}

export function setSnowAlertEnabled(plateauId: string, isEnabled: boolean): void {
  useAlertPreferencesStore.setState(({ snowAlertPlateaus }) => ({
    snowAlertPlateaus: setMembership(snowAlertPlateaus, plateauId, isEnabled),
  }));
}

/** Adds `reminder` or replaces the one with its id. The list stays ordered by time. */
export function saveReminder(reminder: Reminder): void {
  useAlertPreferencesStore.setState(({ reminders }) => ({
    reminders: [...reminders.filter(({ id }) => id !== reminder.id), reminder].sort((left, right) =>
      left.time.localeCompare(right.time),
    ),
  }));
}

export function deleteReminder(reminderId: string): void {
  useAlertPreferencesStore.setState(({ reminders }) => ({
    reminders: reminders.filter(({ id }) => id !== reminderId),
  }));
}
