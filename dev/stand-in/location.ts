import { Router } from 'express';
import * as v from 'valibot';

const stateSchema = v.object({
  permission: v.picklist(['undetermined', 'granted', 'denied']),
  /** Null simulates a phone without a fix. */
  position: v.nullable(v.object({ lat: v.number(), lng: v.number() })),
});

export type LocationState = v.InferOutput<typeof stateSchema>;

const MEYDAN_POSITION = { lat: 41.0053, lng: 39.7269 };

/** Holds the state of the dev entry's location service. */
export function createLocationRouter(): Router {
  const state: LocationState = { permission: 'undetermined', position: MEYDAN_POSITION };
  const router = Router();

  router.get('/controls/location', (_request, response) => {
    response.json(state);
  });

  router.put('/controls/location', (request, response) => {
    Object.assign(state, v.parse(v.partial(stateSchema), request.body));
    response.sendStatus(204);
  });

  router.post('/controls/location/prompt', (_request, response) => {
    if (state.permission === 'undetermined') state.permission = 'granted';
    response.json(state);
  });

  return router;
}
