import { act } from '@testing-library/react-native';

import { advanceTime } from './clock';

const addLinkListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

/** Delivers `url` to the running app, as the system does for a link or a shortcut. */
export async function receiveLink(url) {
  const [, listener] = addLinkListener.mock.lastCall;
  await act(() => listener({ url }));
  await advanceTime(1);
}
