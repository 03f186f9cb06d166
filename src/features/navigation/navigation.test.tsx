import { fireEvent, screen } from '@testing-library/react-native';

import { buildList } from '@test/builders/list';
import { buildRoute } from '@test/builders/route';
import { renderApp } from '@test/render-app';

it('leads home from an unknown link', async () => {
  await renderApp('/unknown/link');

  fireEvent.press(screen.getByRole('button', { name: 'Ana sayfaya dön' }));

  expect(await screen.findByText('En yoğun yollar')).toBeOnTheScreen();
});

it('recovers from a render error when retry is pressed', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { server } = await renderApp('/', { responses: { 'GET /routes': buildList([null]) } });
  await screen.findByText('Bir şeyler ters gitti');
  server.setResponse('GET /routes', buildList([buildRoute()]));

  fireEvent.press(screen.getByRole('button', { name: 'Tekrar dene' }));

  expect(await screen.findByText('+8 dk')).toBeOnTheScreen();
});
