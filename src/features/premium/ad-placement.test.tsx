import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeBilling } from '@test/fakes/billing';
import { renderApp } from '@test/render-app';

import { PremiumAdBanner } from './premium-ad-banner';

// The first screen is the placement alone, so these tests hold wherever the app places it.
jest.mock('@/features/home/home-screen', () => ({
  HomeScreen: jest.requireActual('./ad-placement').AdPlacement,
}));

const AD_LABEL = /^Reklam, Yoroz Premium/;

function renderAd(billingOptions) {
  const billing = createFakeBilling(billingOptions);
  return renderApp('/', { services: { billing, AdSlot: PremiumAdBanner } });
}

it('opens the paywall from the ad', async () => {
  await renderAd();

  fireEvent.press(screen.getByRole('button', { name: AD_LABEL }));

  expect(await screen.findByText('₺49,99')).toBeOnTheScreen();
});

it('shows no ad to a subscriber', async () => {
  await renderAd({ isPremium: true });

  expect(screen.queryByRole('button', { name: AD_LABEL })).not.toBeOnTheScreen();
});

it('activates Premium and removes the ad when Restore follows a reinstall', async () => {
  await renderAd({ subscription: 'restorable' });
  fireEvent.press(screen.getByRole('button', { name: AD_LABEL }));

  fireEvent.press(await screen.findByRole('button', { name: 'Satın alımı geri yükle' }));

  expect(await screen.findByText('Aboneliğiniz geri yüklendi')).toBeOnTheScreen();
  act(() => router.back());
  expect(screen.queryByRole('button', { name: AD_LABEL })).not.toBeOnTheScreen();
});
