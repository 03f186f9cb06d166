import AsyncStorage from '@react-native-async-storage/async-storage';

import { hydrateStores, persistedStores } from '.';
import { useAppearanceStore } from './appearance';

it.each(['{"state":', 'null', '[]', '{"state":7,"version":1}'])(
  'keeps the defaults when every store holds %s',
  async (text) => {
    await AsyncStorage.multiSet(
      persistedStores.map((store) => [store.persist.getOptions().name, text]),
    );

    await hydrateStores();

    expect(persistedStores.map((store) => store.getState())).toEqual(
      persistedStores.map((store) => store.getInitialState()),
    );
  },
);

it('keeps a valid field beside a corrupt one', async () => {
  await AsyncStorage.setItem(
    'yoroz.appearance',
    '{"state":{"theme":7,"language":"en"},"version":1}',
  );

  await hydrateStores();

  expect(useAppearanceStore.getState()).toEqual({ theme: 'dark', language: 'en' });
});
