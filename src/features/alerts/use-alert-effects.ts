import { useEffect } from 'react';

import { isAppLink, openAppLink } from '@/lib/app-links';
import { useServices } from '@/services';
import type { ReceivedPush } from '@/services/push';

import { usePushTokenRefresh } from './permission/use-push-token';
import { startSettingsSync } from './settings-sync';

function openPushLink({ url }: ReceivedPush): void {
  if (isAppLink(url)) openAppLink(url);
}

/** Keeps the server's settings and push token current, and opens the screen of a tapped push. */
export function useAlertEffects(): void {
  const { backend, push } = useServices();
  useEffect(() => startSettingsSync(backend), [backend]);
  useEffect(() => push.onReceive(openPushLink), [push]);
  usePushTokenRefresh();
}
