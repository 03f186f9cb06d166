import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '@test/press-button';
import { renderApp } from '@test/render-app';

it.each([
  ['Yoroz trafik nasıl', '/voice/traffic'],
  ['Yoroz yol süresi', '/voice/route'],
  ['Yoroz kameraları aç', '/cameras'],
  ['Yoroz rota planla', '/planner'],
])('tries "%s" by opening %s', async (phrase, expectedPath) => {
  await renderApp('/voice');

  await pressButton(`Dene: ${phrase}`);

  expect(screen).toHavePathname(expectedPath);
});

it('explains Siri on iOS and the launcher shortcuts on Android', async () => {
  await renderApp('/voice');

  expect(
    screen.getByText(Platform.select({ ios: /Hey Siri/, android: /simgesine basılı tutup/ })),
  ).toBeOnTheScreen();
});
