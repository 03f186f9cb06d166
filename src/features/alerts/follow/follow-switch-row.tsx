import type { ListRowProps } from '@/components/list-row';
import {
  FREE_ROUTE_LIMIT,
  setRouteFollowed,
  useAlertPreferencesStore,
} from '@/stores/alert-preferences';
import { useIsPremium } from '@/stores/entitlement';

import { AlertSwitchRow } from '../alert-switch-row';

interface FollowSwitchRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  routeId: string;
}

export function FollowSwitchRow({ routeId, ...row }: FollowSwitchRowProps) {
  const followedRoutes = useAlertPreferencesStore((state) => state.followedRoutes);
  const isAtLimit = !useIsPremium() && followedRoutes.length >= FREE_ROUTE_LIMIT;
  return (
    <AlertSwitchRow
      isOn={followedRoutes.includes(routeId)}
      onChange={(isOn) => setRouteFollowed(routeId, isOn)}
      requiredBenefit={isAtLimit ? 'routes' : undefined}
      {...row}
    />
  );
}
