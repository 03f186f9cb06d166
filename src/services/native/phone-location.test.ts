import * as Location from 'expo-location';

import { phoneLocation } from './phone-location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

describe('a permission that the system reports as denied', () => {
  function setDeniedPermission({ canAskAgain }) {
    const response = { status: 'denied', granted: false, canAskAgain };
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);
  }

  function answerPrompt(status) {
    const response = { status, granted: status === 'granted' };
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(response);
    return phoneLocation.requestPermission();
  }

  it('is undetermined after a one-time grant has expired', async () => {
    await answerPrompt('granted');
    setDeniedPermission({ canAskAgain: true });

    await expect(phoneLocation.getPermission()).resolves.toBe('undetermined');
  });

  it('stays denied after the user has refused the prompt', async () => {
    await answerPrompt('denied');
    setDeniedPermission({ canAskAgain: true });

    await expect(phoneLocation.getPermission()).resolves.toBe('denied');
  });

  it('stays denied when the system allows no further prompt', async () => {
    await answerPrompt('granted');
    setDeniedPermission({ canAskAgain: false });

    await expect(phoneLocation.getPermission()).resolves.toBe('denied');
  });
});

it('returns the coordinates of a fix', async () => {
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude: 41, longitude: 39.7 } });

  await expect(phoneLocation.getCurrentPosition()).resolves.toEqual({ lat: 41, lng: 39.7 });
});

it('rejects a fix whose error exceeds the given maximum', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords: { accuracy: 2000 } });

  await expect(phoneLocation.getCurrentPosition(150)).rejects.toThrow('2000 m exceeds 150 m');
});

it('rejects when no fix arrives within 15 seconds', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));

  const position = phoneLocation.getCurrentPosition();
  jest.advanceTimersByTime(15_000);

  await expect(position).rejects.toThrow('No position fix within 15000 ms');
});
