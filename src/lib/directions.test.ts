import { Linking, Platform } from 'react-native';

import { openDirections } from './directions';

const openURL = jest.mocked(Linking.openURL);

it('passes both positions to the maps app of the platform', async () => {
  await openDirections({ lat: 41, lng: 39.7 }, { lat: 40.9, lng: 39.8 });

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=41%2C39.7&saddr=40.9%2C39.8',
      android: 'https://www.google.com/maps/dir/?api=1&destination=41%2C39.7&origin=40.9%2C39.8',
    }),
  );
});

it('encodes an address as one parameter', async () => {
  await openDirections('Çay & No#4');

  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/=%C3%87ay%20%26%20No%234$/));
});

it('rejects when no app opens the link', async () => {
  openURL.mockRejectedValueOnce(new Error('No handler'));

  await expect(openDirections('Meydan')).rejects.toThrow('No handler');
});
