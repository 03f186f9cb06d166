import type { components } from './schema';

export type Schemas = components['schemas'];

/** The first element of every list's query key, and the `feed` of a WebSocket message. */
export type Topic = Schemas['Topic'];
