import { isAppLink, openAppLink } from '@/lib/app-links';

interface SystemLink {
  path: string;
  /** True for the link that launched the app. */
  initial: boolean;
}

/** Opens a link to the running app. Returns any other link, which the router then opens. */
export function redirectSystemPath({ path, initial }: SystemLink): string | null {
  if (initial || !isAppLink(path)) return path;
  openAppLink(path);
  return null;
}
