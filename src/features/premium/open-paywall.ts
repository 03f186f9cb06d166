import { router } from 'expo-router';

export const BENEFITS = [
  'no-ads',
  'chart',
  'routes',
  'reminders',
  'summaries',
  'plateaus',
  'cameras',
] as const;

export type Benefit = (typeof BENEFITS)[number];

/** The paywall lists `benefit` first. */
export function openPaywall(benefit?: Benefit): void {
  router.navigate({ pathname: '/premium', params: { benefit } });
}
