import { IllustratedScreen } from '@/components/illustrated-screen';
import { HomeCameras } from '@/features/cameras/home-cameras';

import { HomeHeader } from './home-header';
import { WorstRoutesCard } from './worst-routes-card';

/** Each card loads its own data, so that one failure leaves the others alone. */
export function HomeScreen() {
  return (
    <IllustratedScreen isRefreshable>
      <HomeHeader />
      <WorstRoutesCard />
      <HomeCameras />
    </IllustratedScreen>
  );
}
