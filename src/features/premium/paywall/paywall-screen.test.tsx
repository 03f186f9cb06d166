import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeBilling } from '@test/fakes/billing';
import { setAppState } from '@test/phone-state';
import { pressButton } from '@test/press-button';
import { renderApp } from '@test/render-app';

const BUY_LABEL = 'Premium’a geç';
const RESTORE_LABEL = 'Satın alımı geri yükle';
const MANAGE_LABEL = 'Aboneliği yönet';

async function renderPaywall(billingOptions = {}) {
  const billing = createFakeBilling(billingOptions);
  await renderApp('/premium', { services: { billing } });
  return billing;
}

describe('benefits', () => {
  it('lists each of the seven benefits once', async () => {
    await renderApp('/premium?benefit=cameras');

    expect(screen.getAllByRole('listitem')).toHaveLength(7);
  });

  it.each([
    ['cameras', /Aynı anda 4 kamera/],
    ['unknown', /Reklamsız kullanım/],
  ])('leads the list for benefit=%s with %s', async (benefit, expectedText) => {
    await renderApp(`/premium?benefit=${benefit}`);

    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(expectedText);
  });
});

describe('offer', () => {
  it('shows the price of the store', async () => {
    await renderPaywall();

    expect(screen.getByText('₺49,99')).toBeOnTheScreen();
  });

  it('disables Buy while the price loads', async () => {
    await renderPaywall({ storeMode: 'stall' });

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
  });

  it('says that purchases are unavailable when there is no offer', async () => {
    await renderPaywall({ storeMode: 'no-offer' });

    expect(screen.getByText('Satın alma yapılamıyor')).toBeOnTheScreen();
  });

  it('loads the price on a retry after a failure', async () => {
    const billing = await renderPaywall({ storeMode: 'fail' });
    billing.state.storeMode = 'normal';

    await pressButton('Tekrar dene');

    expect(screen.getByText('₺49,99')).toBeOnTheScreen();
  });
});

describe('Buy', () => {
  it('welcomes a new subscriber', async () => {
    await renderPaywall();

    await pressButton(BUY_LABEL);

    expect(screen.getByText('Premium’a hoş geldiniz')).toBeOnTheScreen();
  });

  it.each([
    ['pending', 'Ödeme onay bekliyor'],
    ['cancelled', 'Satın almaktan vazgeçtiniz'],
    ['refused', 'Satın alma tamamlanamadı'],
  ])('explains a %s purchase and grants nothing', async (purchaseOutcome, expectedText) => {
    await renderPaywall({ purchaseOutcome });

    await pressButton(BUY_LABEL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
  });

  it('blocks other store calls while the purchase runs', async () => {
    const billing = await renderPaywall();
    billing.state.storeMode = 'stall';

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
    expect(screen.getByRole('button', { name: RESTORE_LABEL })).toBeDisabled();
  });

  it('completes a pending purchase when the app resumes after the approval', async () => {
    const billing = await renderPaywall({ purchaseOutcome: 'pending' });
    await pressButton(BUY_LABEL);

    await setAppState('background');
    billing.state.subscription = 'active';
    await setAppState('active');

    expect(screen.getByText('Premium aboneliğiniz etkin')).toBeOnTheScreen();
    expect(screen.queryByText('Ödeme onay bekliyor')).not.toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it.each(['none', 'expired'])(
    'finds nothing when the subscription is %s',
    async (subscription) => {
      await renderPaywall({ subscription });

      await pressButton(RESTORE_LABEL);

      expect(screen.getByText('Etkin abonelik bulunamadı')).toBeOnTheScreen();
    },
  );

  it('reports no result when the user cancels the sign-in', async () => {
    const billing = await renderPaywall();
    jest.spyOn(billing, 'restore').mockResolvedValue(null);

    await pressButton(RESTORE_LABEL);

    expect(screen.queryByText(/bulunamadı|ulaşılamadı/)).not.toBeOnTheScreen();
  });
});

describe('a subscriber', () => {
  it('sees the end of the period in place of the offer', async () => {
    await renderPaywall({ isPremium: true, expiresAt: '2027-02-07T22:00:00.000Z' });

    expect(screen.getByText('Dönem sonu: 8 Şubat 2027')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: BUY_LABEL })).not.toBeOnTheScreen();
  });

  it('sees no past date during a grace period', async () => {
    await renderPaywall({ isPremium: true, expiresAt: '2027-01-05T09:00:00.000Z' });

    expect(screen.getByText('Tüm özellikler açık.')).toBeOnTheScreen();
  });

  it('opens the subscription page of the store', async () => {
    const manage = jest.spyOn(await renderPaywall({ isPremium: true }), 'manage');

    await pressButton(MANAGE_LABEL);

    expect(manage).toHaveBeenCalledTimes(1);
  });

  it('closes the paywall with Continue', async () => {
    await renderPaywall({ isPremium: true });

    await pressButton('Devam et');

    expect(screen).toHavePathname('/');
  });
});

it.each([
  [BUY_LABEL, 'Mağazaya ulaşılamadı'],
  [RESTORE_LABEL, 'Mağazaya ulaşılamadı'],
  [MANAGE_LABEL, 'Abonelik sayfası açılamadı'],
])('reports a store failure after %s', async (label, expectedText) => {
  const billing = await renderPaywall();
  billing.state.storeMode = 'fail';

  await pressButton(label);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Kullanım koşulları', 'İptal ve iade'],
  ['Gizlilik', 'Verilerinizi silme'],
])('opens %s inside the app', async (name, expectedHeading) => {
  await renderPaywall();

  fireEvent.press(screen.getByRole('link', { name }));

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
