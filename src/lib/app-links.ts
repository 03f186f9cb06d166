import { router } from 'expo-router';

const APP_LINK_PREFIX = /^yoroz:\/*/i;

export function isAppLink(url: string): boolean {
  return APP_LINK_PREFIX.test(url);
}

/**
 * Opens `url` directly above the tabs. Above a modal, iOS would present it without a close button,
 * and a link to the open screen, such as a repeated voice command, would do nothing.
 */
export function openAppLink(url: string): void {
  // `dismissAll` would need `canDismiss`, which is wrongly false after a launch from a link.
  router.dismissTo('/');
  router.navigate(url.replace(APP_LINK_PREFIX, '/'));
}
