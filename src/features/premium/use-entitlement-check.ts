import { useEffect } from 'react';

import { useIsForeground } from '@/lib/use-is-foreground';
import { useServices } from '@/services';

import { checkEntitlement } from './entitlement-updates';

/** Checks the entitlement at launch, on each resume, and when the store reports a change. */
export function useEntitlementCheck(): void {
  const { billing } = useServices();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    void checkEntitlement(billing);
    return billing.onEntitlementChange(() => void checkEntitlement(billing));
  }, [billing, isForeground]);
}
