import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildPlateau, buildPlateauList } from '@test/builders/plateau';
import { createFakeBilling } from '@test/fakes/billing';
import { renderApp } from '@test/render-app';

import { PremiumAdBanner } from './premium-ad-banner';

const AD_LABEL = /^Reklam, Yoroz Premium/;

function renderAd(billingOptions) {
  const billing = createFakeBilling(billingOptions);
  return renderApp('/plateaus', {
    responses: { 'GET /plateaus': buildPlateauList([buildPlateau()]) },
    services: { billing, AdSlot: PremiumAdBanner },
  });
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
  await act(async () => router.back());
  expect(screen).toHavePathname('/plateaus');
  expect(screen.queryByRole('button', { name: AD_LABEL })).not.toBeOnTheScreen();
});
