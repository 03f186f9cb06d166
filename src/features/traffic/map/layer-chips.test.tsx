import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from '@test/clock';
import { renderApp } from '@test/render-app';

it('opens the route planner', async () => {
  await renderApp('/traffic');

  fireEvent.press(screen.getByRole('button', { name: 'Rota planla' }));
  await advanceTime(1);

  expect(screen).toHavePathname('/planner');
});
