import { renderHook } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { useEarlyLinkReplay } from './use-early-link-replay';

it('reopens a link that arrived before the router mounted', () => {
  const { rerender } = renderHook(useEarlyLinkReplay, { initialProps: false });
  const [, emitLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  emitLink({ url: 'yoroz://voice/traffic' });

  rerender(true);

  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['yoroz://voice/traffic']]);
});

it('opens no link after a plain launch', () => {
  const { rerender } = renderHook(useEarlyLinkReplay, { initialProps: false });

  rerender(true);

  expect(Linking.openURL).not.toHaveBeenCalled();
});
