import * as Location from 'expo-location';

import { phoneLocation } from './phone-location';

jest.mock('expo-location', () => ({ Accuracy: {}, getCurrentPositionAsync: jest.fn() }));

it('returns the coordinates of a fix', async () => {
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude: 41, longitude: 39.7 } });

  await expect(phoneLocation.getCurrentPosition()).resolves.toEqual({ lat: 41, lng: 39.7 });
});

it('rejects when no fix arrives within 15 seconds', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));

  const position = phoneLocation.getCurrentPosition();
  jest.advanceTimersByTime(15_000);

  await expect(position).rejects.toThrow('No position fix within 15000 ms');
});
