import { onlineManager } from '@tanstack/react-query';

import type { CarScreen } from '@/services/car-screen';
import { loadLaunchResources } from '@/services/load-launch-resources';

import type { CarContext, CarServices } from './car-context';
import { showMenu } from './lists/show-menu';
import { showMap } from './map/show-map';
import { createRefreshScheduler } from './refresh-scheduler';

async function showRootTemplate(context: CarContext): Promise<void> {
  // The car can start the app without the phone's root component, which otherwise loads these.
  await loadLaunchResources(context.backend);
  if (!context.carScreen.isConnected()) return;

  if (context.carScreen.mode === 'map') showMap(context);
  else showMenu(context);
}

/** Call it once, from the entry file. It makes no request until a car connects. */
export function startCarApp(carScreen: CarScreen, { backend, location }: CarServices): void {
  const scheduler = createRefreshScheduler();
  const context = { backend, location, carScreen, scheduler };
  carScreen.addListener('connect', () => void showRootTemplate(context));
  carScreen.addListener('disconnect', scheduler.stop);
  carScreen.addListener('resume', scheduler.refreshVisibleTemplate);
  onlineManager.subscribe(scheduler.refreshVisibleTemplate);
}
