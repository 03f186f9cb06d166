import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services';
import type { PushService } from '@/services/push';
import { hasAnyAlert, useAlertPreferencesStore } from '@/stores/alert-preferences';

import { usePushPermission } from './use-push-permission';

export function createPushTokenQuery(push: PushService) {
  return queryOptions({ queryKey: ['push-token'], queryFn: () => push.register() });
}

function storePushToken(pushToken: string | null): void {
  if (useAlertPreferencesStore.getState().pushToken === pushToken) return;
  useAlertPreferencesStore.setState({ pushToken });
}

/**
 * Stores the current token, or null without permission, at launch, on resume and on reconnection.
 * It never prompts, and a failed request keeps the stored token.
 */
export function usePushTokenRefresh(): void {
  const { push } = useServices();
  const { permission } = usePushPermission();
  const isTokenRequired = useAlertPreferencesStore(hasAnyAlert) && permission === 'granted';
  const { data: token } = useQuery({ ...createPushTokenQuery(push), enabled: isTokenRequired });

  useEffect(() => {
    if (!isTokenRequired) return;
    if (token) storePushToken(token);
    return push.onTokenChange(storePushToken);
  }, [isTokenRequired, push, token]);

  useEffect(() => {
    if (permission && permission !== 'granted') storePushToken(null);
  }, [permission]);
}
