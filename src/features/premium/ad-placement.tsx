import { useServices } from '@/services';
import { useIsPremium } from '@/stores/entitlement';

export function AdPlacement() {
  const { AdSlot } = useServices();
  return useIsPremium() ? null : <AdSlot />;
}
