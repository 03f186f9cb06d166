import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildStreamUrl } from '@test/builders/camera';
import { renderWithCameras } from '@test/cameras';
import { advanceTime } from '@test/clock';
import { failStream, getPlayers, playStreams, videoViewMethods } from '@test/fakes/expo-video';
import { setAppState } from '@test/phone-state';
import { pressButton } from '@test/press-button';

const VIEW_ENDPOINT = 'POST /cameras/meydan/views';

async function renderPlayingStream(durationMs) {
  const result = await renderWithCameras('/cameras/meydan');
  await playStreams(durationMs);
  return result;
}

function getVideoView() {
  return screen.getByLabelText('Meydan canlı yayını');
}

describe('views', () => {
  it('records none before 5 seconds of playback, however long the stream buffers', async () => {
    const { server } = await renderPlayingStream(4500);

    await advanceTime(5000);

    expect(server.getRequests(VIEW_ENDPOINT)).toEqual([]);
  });

  it.each([5000, 12_000])('records one in %d ms of playback', async (durationMs) => {
    const { server } = await renderPlayingStream(durationMs);

    expect(server.getRequests(VIEW_ENDPOINT)).toMatchObject([
      { authorization: 'Bearer device-token' },
    ]);
  });
});

describe('visibility', () => {
  it('releases the player in the background', async () => {
    await renderPlayingStream();

    await setAppState('background');

    expect(getPlayers()).toEqual([]);
  });

  it('returns to the live edge with a new player on resume', async () => {
    await renderPlayingStream();
    await setAppState('background');

    await setAppState('active');

    expect(getPlayers()).toMatchObject([{ currentTime: 0 }]);
  });

  it('releases the player of a covered screen', async () => {
    await renderPlayingStream();

    await pressButton(/^Ganita,/);

    expect(getPlayers()).toMatchObject([{ source: { uri: buildStreamUrl('ganita') } }]);
  });
});

describe('full screen', () => {
  beforeEach(async () => {
    await renderPlayingStream();
    await pressButton('Tam ekran');
  });

  it('opens in landscape', () => {
    expect(videoViewMethods.enterFullscreen).toHaveBeenCalledTimes(1);
    expect(getVideoView().props.fullscreenOptions.orientation).toBe('landscape');
  });

  it('survives the background state only on Android, where it causes that state', async () => {
    await setAppState('background');

    expect(getPlayers()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });

  it('does not treat a pause as a stall', async () => {
    await advanceTime(20_000);

    expect(videoViewMethods.exitFullscreen).not.toHaveBeenCalled();
  });

  it('resumes a paused stream on exit', () => {
    const [player] = getPlayers();
    player.playing = false;

    fireEvent(getVideoView(), 'fullscreenExit');

    expect(player.playing).toBe(true);
  });

  it('closes when the stream fails', async () => {
    await failStream(buildStreamUrl('meydan'));

    expect(videoViewMethods.exitFullscreen).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Yeniden deneniyor (1/3)')).toBeOnTheScreen();
  });
});
