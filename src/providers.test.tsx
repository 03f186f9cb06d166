import { screen } from '@testing-library/react-native';

import { setAppState } from '@test/phone-state';
import { renderApp } from '@test/render-app';

it("follows a change of the phone's language on resume", async () => {
  await renderApp('/voice');
  await setAppState('background');
  jest
    .spyOn(jest.requireMock('expo-localization'), 'getLocales')
    .mockReturnValue([{ languageCode: 'en' }]);

  await setAppState('active');

  expect(screen.getByText('Eyes on the road')).toBeOnTheScreen();
});
