import * as Haptics from 'expo-haptics';
import { type ComponentProps, useState } from 'react';

import { SwitchRow } from '@/components/switch-row';
import { type Benefit, openPaywall } from '@/features/premium/open-paywall';

import { PermissionDialog } from './permission/permission-dialog';
import { usePushPermission } from './permission/use-push-permission';

interface AlertSwitchRowProps extends ComponentProps<typeof SwitchRow> {
  /** When set, switching on opens the paywall instead. */
  requiredBenefit?: Benefit;
}

/** The switch of one alert. Switching it on asks for permission if that is undetermined. */
export function AlertSwitchRow({ requiredBenefit, onChange, ...row }: AlertSwitchRowProps) {
  const { permission } = usePushPermission();
  const [isPrompting, setIsPrompting] = useState(false);

  function handleChange(isOn: boolean): void {
    if (isOn && requiredBenefit) return openPaywall(requiredBenefit);
    void Haptics.selectionAsync();
    onChange(isOn);
    setIsPrompting(isOn && permission === 'undetermined');
  }

  return (
    <>
      <SwitchRow {...row} onChange={handleChange} />
      {isPrompting && <PermissionDialog onClose={() => setIsPrompting(false)} />}
    </>
  );
}
