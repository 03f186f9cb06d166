import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhonePush } from './phone-push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'native-token' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const NOT_ASKED_ON_ANDROID = { status: 'denied', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const ROUTE_URL = 'yoroz://routes/coastal-westbound';

const nativeModule = jest.mocked(Notifications);

let phonePush;

beforeEach(() => {
  phonePush = createPhonePush();
});

function buildResponse({ date = 1, data = { url: ROUTE_URL } } = {}) {
  return {
    notification: { date, request: { identifier: 'coastal-westbound', content: { data } } },
  };
}

function subscribeToTaps(launchResponse) {
  nativeModule.getLastNotificationResponse.mockReturnValue(launchResponse);
  const handler = jest.fn();
  phonePush.onReceive(handler);
  const [emitResponse] = nativeModule.addNotificationResponseReceivedListener.mock.lastCall;
  return { handler, emitResponse };
}

describe('register', () => {
  it('returns the native token after the user accepts the prompt', async () => {
    nativeModule.getPermissionsAsync.mockResolvedValue(NOT_ASKED_ON_ANDROID);
    nativeModule.requestPermissionsAsync.mockResolvedValue(GRANTED);

    await expect(phonePush.register()).resolves.toBe('native-token');
  });

  it('returns null when permission is denied', async () => {
    nativeModule.getPermissionsAsync.mockResolvedValue(DENIED);

    await expect(phonePush.register()).resolves.toBeNull();
  });

  it('does not prompt when permission is granted', async () => {
    nativeModule.getPermissionsAsync.mockResolvedValue(GRANTED);

    await phonePush.register();

    expect(nativeModule.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('creates the alerts channel on Android only', async () => {
    nativeModule.getPermissionsAsync.mockResolvedValue(DENIED);

    await phonePush.register();

    const channelIds = nativeModule.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(Platform.OS === 'android' ? ['alerts'] : []);
  });
});

it('reports a refused prompt as denied although Android would prompt again', async () => {
  nativeModule.getPermissionsAsync.mockResolvedValue(NOT_ASKED_ON_ANDROID);
  nativeModule.requestPermissionsAsync.mockResolvedValue(NOT_ASKED_ON_ANDROID);

  await phonePush.register();

  await expect(phonePush.getPermission()).resolves.toBe('denied');
});

describe('onReceive', () => {
  it('delivers the launch tap once when the listener also reports it', () => {
    const { handler, emitResponse } = subscribeToTaps(buildResponse());

    emitResponse(buildResponse());

    expect(handler.mock.calls).toEqual([[{ url: ROUTE_URL }]]);
  });

  it('clears the launch tap', () => {
    subscribeToTaps(buildResponse());

    expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('delivers a later push that has the same identifier', () => {
    const { handler, emitResponse } = subscribeToTaps(buildResponse({ date: 1 }));

    emitResponse(buildResponse({ date: 2 }));

    expect(handler).toHaveBeenCalledTimes(2);
  });

  it('ignores a push without data', () => {
    const { handler } = subscribeToTaps(buildResponse({ data: null }));

    expect(handler).not.toHaveBeenCalled();
  });
});

it('reports a replaced token', () => {
  const handler = jest.fn();
  phonePush.onTokenChange(handler);
  const [emitToken] = nativeModule.addPushTokenListener.mock.lastCall;

  emitToken({ data: 'replacement-token' });

  expect(handler).toHaveBeenCalledWith('replacement-token');
});
