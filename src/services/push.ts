import type { PermissionStatus } from './location';

export interface ReceivedPush {
  /** An app link, such as `yoroz://routes/coastal-westbound`. */
  url: string;
}

type Unsubscribe = () => void;

export interface PushService {
  getPermission: () => Promise<PermissionStatus>;
  /**
   * Requests permission if necessary. Resolves to the APNs or FCM token, or to null without
   * permission. Rejects when the system cannot issue a token, as when offline.
   */
  register: () => Promise<string | null>;
  /**
   * The system displays a push, and hands it to the app when the user taps it. `handler` runs
   * once for each tap, including the tap that launched the app.
   */
  onReceive: (handler: (push: ReceivedPush) => void) => Unsubscribe;
  onTokenChange: (handler: (token: string) => void) => Unsubscribe;
  openSettings: () => void;
}
