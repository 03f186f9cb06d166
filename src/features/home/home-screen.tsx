import { IllustratedScreen } from '@/components/illustrated-screen';
import { FollowedRoutesCard } from '@/features/alerts/followed-routes-card';
import { HomeCameras } from '@/features/cameras/home-cameras';
import { NearestPharmacyCard } from '@/features/pharmacies/nearest-pharmacy-card';
import { PlateauAlertBanner } from '@/features/plateaus/plateau-alert-banner';
import { AdPlacement } from '@/features/premium/ad-placement';

import { HomeHeader } from './home-header';
import { StatTiles } from './stat-tiles';
import { WorstRoutesCard } from './worst-routes-card';

/** Each card loads its own data, so that one failure leaves the others alone. */
export function HomeScreen() {
  return (
    <IllustratedScreen isRefreshable>
      <HomeHeader />
      <StatTiles />
      <WorstRoutesCard />
      <HomeCameras />
      <NearestPharmacyCard />
      <PlateauAlertBanner />
      <FollowedRoutesCard />
      <AdPlacement />
    </IllustratedScreen>
  );
}
