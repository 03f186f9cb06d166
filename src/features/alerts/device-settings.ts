import type { Schemas } from '@/api/types';
import { getLanguage } from '@/i18n';
import { useAlertPreferencesStore } from '@/stores/alert-preferences';
import { isPremiumActive, useEntitlementStore } from '@/stores/entitlement';

export type DeviceSettings = Schemas['DeviceSettings'];

export function buildDeviceSettings(): DeviceSettings {
  const preferences = useAlertPreferencesStore.getState();
  const entitlement = useEntitlementStore.getState();
  return {
    followedRoutes: preferences.followedRoutes,
    sensitivity: preferences.sensitivity,
    quietStart: preferences.quietStart,
    // Equal times turn quiet hours off.
    quietEnd: preferences.hasQuietHours ? preferences.quietEnd : preferences.quietStart,
    morningSummary: preferences.morningSummary,
    eveningSummary: preferences.eveningSummary,
    snowAlertPlateaus: preferences.snowAlertPlateaus,
    reminders: preferences.reminders,
    pushToken: preferences.pushToken,
    locale: getLanguage(),
    entitlement: {
      premium: isPremiumActive(entitlement, Date.now()),
      expiresAt: entitlement.expiresAt,
    },
  };
}
