export { CrashScreen as ErrorBoundary } from '@/features/navigation/crash-screen';
export { RootStack as default } from '@/features/navigation/root-stack';

/** A screen opened by an app link has the tabs beneath it, so it has a back button. */
export const unstable_settings = { anchor: '(tabs)' };
