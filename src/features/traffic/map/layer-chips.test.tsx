import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/press-button';
import { renderApp } from '@test/render-app';

it('opens the route planner', async () => {
  await renderApp('/traffic');

  await pressButton('Rota planla');

  expect(screen).toHavePathname('/planner');
});
