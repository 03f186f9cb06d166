import { act } from '@testing-library/react-native';

export const FAKE_PUSH_TOKEN = 'push-token';

/**
 * `promptResult` is the user's answer to the system prompt. `launchUrl` is the link of the push
 * whose tap launched the app.
 */
export function createFakePush({
  permission = 'undetermined',
  promptResult = 'granted',
  launchUrl,
} = {}) {
  const state = { permission };
  const receiveHandlers = new Set();
  const tokenHandlers = new Set();
  return {
    state,
    getPermission: jest.fn(async () => state.permission),
    register: jest.fn(async () => {
      if (state.permission === 'undetermined') state.permission = promptResult;
      return state.permission === 'granted' ? FAKE_PUSH_TOKEN : null;
    }),
    onReceive(handler) {
      receiveHandlers.add(handler);
      if (launchUrl) handler({ url: launchUrl });
      return () => receiveHandlers.delete(handler);
    },
    onTokenChange(handler) {
      tokenHandlers.add(handler);
      return () => tokenHandlers.delete(handler);
    },
    openSettings: jest.fn(),
    tapPush: (url) => act(async () => receiveHandlers.forEach((handler) => handler({ url }))),
    changeToken: (token) => act(async () => tokenHandlers.forEach((handler) => handler(token))),
  };
}
