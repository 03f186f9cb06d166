import { matchesSearch } from './search';

it.each([
  ['Çarşıbaşı', 'carsibasi'],
  ['Hıdırnebi', 'HİDIR'],
  ['İzmir', 'ızmır'],
  ['TK 2834', ' tk-2834 '],
])('finds %s from "%s"', (text, query) => {
  expect(matchesSearch(text, query)).toBe(true);
});

it('does not match different letters', () => {
  expect(matchesSearch('Tonya', 'of')).toBe(false);
});
