import type { IconName } from '@/components/icon';
import type { ColorName } from '@/theme';

import type { RoadWarning } from './plateau-rules';

export const WARNING_DISPLAY: Record<RoadWarning, { icon: IconName; color: ColorName }> = {
  snow_chains: { icon: 'snow', color: 'danger' },
  icing: { icon: 'warning', color: 'warning' },
  fog: { icon: 'eye-off', color: 'caution' },
  snow_tomorrow: { icon: 'snow', color: 'accent' },
};
