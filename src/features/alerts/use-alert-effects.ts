import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services';
import type { ReceivedPush } from '@/services/push';

import { usePushTokenRefresh } from './permission/use-push-token';
import { startSettingsSync } from './settings-sync';

const APP_LINK_PREFIX = 'yoroz://';

function openPushLink({ url }: ReceivedPush): void {
  if (!url.startsWith(APP_LINK_PREFIX)) return;
  // A link to a tab would otherwise push a second tab navigator above the open screens.
  if (router.canDismiss()) router.dismissAll();
  router.navigate(`/${url.slice(APP_LINK_PREFIX.length)}`);
}

/** Keeps the server's settings and push token current, and opens the screen of a tapped push. */
export function useAlertEffects(): void {
  const { backend, push } = useServices();
  useEffect(() => startSettingsSync(backend), [backend]);
  useEffect(() => push.onReceive(openPushLink), [push]);
  usePushTokenRefresh();
}
