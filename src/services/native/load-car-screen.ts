import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { CarMode, CarScreen } from '../car-screen';
import type * as AdapterModule from './auto-play-car-screen';

type CarModes = Partial<Record<typeof Platform.OS, CarMode | 'off'>>;

/** Returns null in a build that does not link the car library, where importing it would throw. */
export function loadCarScreen(): CarScreen | null {
  const modes = Constants.expoConfig?.extra?.carModes as CarModes | undefined;
  const mode = modes?.[Platform.OS] ?? 'off';
  if (mode === 'off' || isRunningInExpoGo()) return null;

  // Android Auto starts the library's headless task as soon as the entry file has run.
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` can resolve later.
  const adapter = require('./auto-play-car-screen') as typeof AdapterModule;
  return adapter.createAutoPlayCarScreen(mode);
}
