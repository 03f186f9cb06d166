import type { Backend } from '@/api/backend';
import type { Schemas } from '@/api/types';
import { createRoutesQuery } from '@/features/routes/use-routes';
import { getLanguage } from '@/i18n';
import { useAlertPreferencesStore } from '@/stores/alert-preferences';
import { isPremiumActive, useEntitlementStore } from '@/stores/entitlement';

export type DeviceSettings = Schemas['DeviceSettings'];

/** True for every `routeId` until the route list has loaded. */
function isRouteListed({ client, queryClient }: Backend, routeId: string): boolean {
  const list = queryClient.getQueryData(createRoutesQuery(client).queryKey);
  return list?.items.some(({ id }) => id === routeId) ?? true;
}

/** Omits routes that are no longer listed: the server rejects the whole body for one unknown id. */
export function buildDeviceSettings(backend: Backend): DeviceSettings {
  const preferences = useAlertPreferencesStore.getState();
  const entitlement = useEntitlementStore.getState();
  return {
    followedRoutes: preferences.followedRoutes.filter((routeId) => isRouteListed(backend, routeId)),
    sensitivity: preferences.sensitivity,
    quietStart: preferences.quietStart,
    // Equal times turn quiet hours off.
    quietEnd: preferences.hasQuietHours ? preferences.quietEnd : preferences.quietStart,
    morningSummary: preferences.morningSummary,
    eveningSummary: preferences.eveningSummary,
    snowAlertPlateaus: preferences.snowAlertPlateaus,
    reminders: preferences.reminders.filter(({ routeId }) => isRouteListed(backend, routeId)),
    pushToken: preferences.pushToken,
    locale: getLanguage(),
    entitlement: {
      premium: isPremiumActive(entitlement, Date.now()),
      expiresAt: entitlement.expiresAt,
    },
  };
}
