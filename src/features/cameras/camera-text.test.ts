import { i18n } from '@/i18n';

import { formatViewCount } from './camera-text';

it.each([
  [999, 'tr', '999 izlenme'],
  [12_480, 'tr', '12,4 B izlenme'],
  [999_999, 'tr', '999,9 B izlenme'],
  [2_000_000, 'tr', '2 Mn izlenme'],
  [1, 'en', '1 view'],
  [12_480, 'en', '12.4K views'],
])('formats %d views in %s as %s', (count, language, expected) => {
  expect(formatViewCount(count, i18n.getFixedT(language))).toBe(expected);
});
