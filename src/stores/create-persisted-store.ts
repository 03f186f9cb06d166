import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

/** The number of failed writes since launch. The root layout reports each one to the user. */
export const useSaveFailureCount = create<number>(() => 0);

const storage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).catch(() =>
      useSaveFailureCount.setState((count) => count + 1),
    ),
};

interface PersistedStoreOptions<Fields> {
  name: string;
  /** Each field has a `v.fallback`: its default, which also replaces a corrupt stored value. */
  fields: Fields;
  /** Increment it, and convert older data in `migrate`, when a released field changes shape. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => unknown;
}

/** Creates a data-only store. Its actions are plain functions that call `setState`. */
export function createPersistedStore<Fields extends v.ObjectEntries>({
  name,
  fields,
  version,
  migrate = (storedState) => storedState,
}: PersistedStoreOptions<Fields>) {
  const schema = v.object(fields);
  return create(
    persist<v.InferOutput<typeof schema>, [], [], unknown>(() => v.parse(schema, {}), {
      name: `yoroz.${name}`,
      version,
      migrate,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      merge: (storedState, currentState) => {
        const result = v.safeParse(schema, storedState);
        return result.success ? result.output : currentState;
      },
    }),
  );
}
