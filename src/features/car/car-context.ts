import type { Services } from '@/services';
import type { CarScreen } from '@/services/car-screen';

import type { RefreshScheduler } from './refresh-scheduler';

export type CarServices = Pick<Services, 'backend' | 'location'>;

export interface CarContext extends CarServices {
  carScreen: CarScreen;
  scheduler: RefreshScheduler;
}
