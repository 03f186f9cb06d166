import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { useEntitlementStore } from '@/stores/entitlement';
import { buildStreamUrl } from '@test/builders/camera';
import { renderWithCameras } from '@test/cameras';
import { exhaustRetries, failStream, getPlayers, playStreams } from '@test/fakes/expo-video';
import { pressButton } from '@test/press-button';
import { terminateApp } from '@test/render-app';

const TWO_IDS = ['meydan', 'ganita'];
const FOUR_IDS = [...TWO_IDS, 'boztepe', 'uzungol'];

function renderMultiView(multiViewIds, options) {
  return renderWithCameras('/multi-view', { preferences: { multiViewIds }, ...options });
}

function getStreamUrls(predicate = () => true) {
  return getPlayers()
    .filter(predicate)
    .map(({ source }) => source.uri);
}

function expectSoundFrom(cameraId) {
  expect(getStreamUrls(({ muted }) => !muted)).toEqual([buildStreamUrl(cameraId)]);
}

describe('limits', () => {
  it('opens the paywall when a free user adds a third stream', async () => {
    await renderMultiView(TWO_IDS);

    await pressButton(/^Kamera ekle/);

    expect(screen).toHavePathnameWithParams('/premium?benefit=cameras');
  });

  it('plays the four cameras that a premium user adds', async () => {
    await renderMultiView([], { isPremium: true });

    for (const name of [/^Meydan,/, /^Ganita,/, /^Boztepe,/, /^Uzungöl,/]) {
      await pressButton(/^Kamera ekle/);
      await pressButton(name);
    }
    await playStreams();

    expect(getStreamUrls(({ playing }) => playing)).toEqual(FOUR_IDS.map(buildStreamUrl));
  });

  it('blocks a fifth stream', async () => {
    await renderMultiView(FOUR_IDS, { isPremium: true });

    expect(screen.getByRole('button', { name: 'Kamera ekle · 4 / 4' })).toBeDisabled();
  });

  it('keeps the first two streams on downgrade', async () => {
    await renderMultiView(FOUR_IDS, { isPremium: true });

    await act(async () => useEntitlementStore.setState({ premium: false }));

    expect(getStreamUrls()).toEqual(TWO_IDS.map(buildStreamUrl));
  });
});

describe('sound', () => {
  it('starts with the first stream', async () => {
    await renderMultiView(TWO_IDS);

    expectSoundFrom('meydan');
  });

  it('skips an offline camera at the start', async () => {
    await renderMultiView(TWO_IDS, { cameras: { meydan: { online: false } } });

    expectSoundFrom('ganita');
  });

  it('mutes the first stream when the second is unmuted', async () => {
    await renderMultiView(TWO_IDS);

    await pressButton('Ganita kamerasının sesini aç');

    expectSoundFrom('ganita');
  });

  it('moves to the first stream when the unmuted one is removed', async () => {
    await renderMultiView(FOUR_IDS, { isPremium: true });
    await pressButton('Boztepe kamerasının sesini aç');

    await pressButton('Boztepe kamerasını kaldır');

    expectSoundFrom('meydan');
  });

  it('moves to a playable stream when the unmuted one fails', async () => {
    await renderMultiView(TWO_IDS);

    await exhaustRetries(buildStreamUrl('meydan'));

    expectSoundFrom('ganita');
  });

  it('moves without waiting for the retries of the failed stream', async () => {
    await renderMultiView(TWO_IDS);

    await failStream(buildStreamUrl('meydan'));

    expectSoundFrom('ganita');
  });

  it('does not move back when a failed stream restarts', async () => {
    await renderMultiView(TWO_IDS);
    await exhaustRetries(buildStreamUrl('meydan'));

    await pressButton('Tekrar dene');

    expectSoundFrom('ganita');
  });
});

describe('selection', () => {
  it('starts from a suggested favourite with one press', async () => {
    await renderWithCameras('/multi-view', { preferences: { favourites: ['carsibasi'] } });

    await pressButton(/^Çarşıbaşı,/);

    expect(getStreamUrls()).toEqual([buildStreamUrl('carsibasi')]);
  });

  it('is restored with its sound after a restart', async () => {
    await renderMultiView(TWO_IDS);
    await pressButton('Ganita kamerasının sesini aç');

    await terminateApp();
    await renderWithCameras('/multi-view');

    expect(getStreamUrls()).toEqual(TWO_IDS.map(buildStreamUrl));
    expectSoundFrom('ganita');
  });

  it('takes the camera of the player instead of its last one when it is full', async () => {
    await renderWithCameras('/cameras/boztepe', { preferences: { multiViewIds: TWO_IDS } });

    await pressButton('Çoklu izle');

    expect(getStreamUrls()).toEqual(['meydan', 'boztepe'].map(buildStreamUrl));
    expect(screen.getByText('Ganita yerine Boztepe eklendi.')).toBeOnTheScreen();
  });
});

describe('picker', () => {
  beforeEach(async () => {
    await renderMultiView(['meydan'], { cameras: { ganita: { streamUrl: null, online: false } } });
    await pressButton(/^Kamera ekle/);
  });

  it('disables a selected camera', () => {
    expect(screen.getByRole('button', { name: /^Meydan,/ })).toBeDisabled();
  });

  it('disables a camera without a stream', () => {
    expect(screen.getByRole('button', { name: /^Ganita,/ })).toBeDisabled();
  });

  it('filters by name', () => {
    fireEvent.changeText(screen.getByRole('searchbox'), 'uzungol');

    expect(screen.getByLabelText(/, Yayında$/)).toHaveTextContent(/Uzungöl/);
  });
});
