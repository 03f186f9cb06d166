import { Icon, type IconName } from '@/components/icon';
import { isNight } from '@/lib/time';
import type { ColorName } from '@/theme';

import type { WeatherCondition } from './plateau-rules';

interface Glyph {
  name: IconName;
  color: ColorName;
}

const UNKNOWN_GLYPH: Glyph = { name: 'thermometer-outline', color: 'textSecondary' };

const DAY_GLYPHS: Record<WeatherCondition, Glyph> = {
  clear: { name: 'sunny', color: 'caution' },
  partly_cloudy: { name: 'partly-sunny', color: 'caution' },
  cloudy: { name: 'cloudy', color: 'accent' },
  fog: { name: 'cloud', color: 'textSecondary' },
  rain: { name: 'rainy', color: 'accent' },
  snow: { name: 'snow', color: 'accent' },
  thunderstorm: { name: 'thunderstorm', color: 'accent' },
};

const NIGHT_GLYPHS: Record<WeatherCondition, Glyph> = {
  ...DAY_GLYPHS,
  clear: { name: 'moon', color: 'accent' },
  partly_cloudy: { name: 'cloudy-night', color: 'accent' },
};

interface ConditionIconProps {
  condition: WeatherCondition | null;
  size: number;
  /** The time of a current reading, which shows a moon at night. A forecast day has none. */
  measuredAt?: string | null;
}

export function ConditionIcon({ condition, size, measuredAt }: ConditionIconProps) {
  const glyphs = measuredAt && isNight(measuredAt) ? NIGHT_GLYPHS : DAY_GLYPHS;
  return <Icon size={size} {...(condition ? glyphs[condition] : UNKNOWN_GLYPH)} />;
}
