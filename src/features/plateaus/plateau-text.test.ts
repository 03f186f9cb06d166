import { formatTemperature } from './plateau-text';

it.each([
  [-4.2, '−4°'],
  [-0.4, '0°'],
  [8.6, '9°'],
  [null, '–'],
])('formats %s °C as %s', (tempC, expected) => {
  expect(formatTemperature(tempC)).toBe(expected);
});
