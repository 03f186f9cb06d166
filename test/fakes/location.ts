export const MEYDAN_POSITION = { lat: 41.0053, lng: 39.7269 };

/** The user accepts the system prompt unless `permission` is already `denied`. */
export function createFakeLocation({
  permission = 'undetermined',
  position = MEYDAN_POSITION,
} = {}) {
  const state = { permission };
  return {
    state,
    getPermission: jest.fn(async () => state.permission),
    requestPermission: jest.fn(async () => {
      if (state.permission === 'undetermined') state.permission = 'granted';
      return state.permission;
    }),
    getLastKnownPosition: jest.fn(async () => null),
    getCurrentPosition: jest.fn(async () => position),
    openSettings: jest.fn(),
  };
}
