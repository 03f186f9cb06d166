import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import type { PermissionStatus } from '../location';
import type { PushService } from '../push';

/** The server addresses every Android push to this channel. */
const ANDROID_CHANNEL_ID = 'alerts';

// Without a handler, a push that arrives in the foreground is not displayed.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export function createPhonePush(): PushService {
  let isDeniedSinceLaunch = false;

  async function getPermission(): Promise<PermissionStatus> {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 reports `denied` before the first prompt too.
    return !granted && canAskAgain && !isDeniedSinceLaunch ? 'undetermined' : status;
  }

  async function requestPermission(): Promise<PermissionStatus> {
    const { status, granted } = await Notifications.requestPermissionsAsync();
    isDeniedSinceLaunch = !granted;
    return status;
  }

  return {
    getPermission,

    async register() {
      if (Platform.OS === 'android') {
        // Android shows the permission prompt only after a channel exists.
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: i18n.t('alerts.channelName'),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      let permission = await getPermission();
      if (permission === 'undetermined') permission = await requestPermission();
      if (permission !== 'granted') return null;
      return String((await Notifications.getDevicePushTokenAsync()).data);
    },

    onReceive(handler) {
      let lastResponseKey: string | undefined;

      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // The launch tap can also reach the listener. Pushes with one collapse id share an
        // identifier, so the key includes the date.
        const responseKey = `${notification.request.identifier}:${notification.date}`;
        if (responseKey === lastResponseKey) return;
        lastResponseKey = responseKey;
        const url = notification.request.content.data?.url;
        if (typeof url === 'string') handler({ url });
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },

    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener(({ data }) => handler(String(data)));
      return () => subscription.remove();
    },

    openSettings: () => void Linking.openSettings(),
  };
}
