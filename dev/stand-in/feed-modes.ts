import { Router } from 'express';
import * as v from 'valibot';

const FEED_NAMES = ['traffic', 'incident', 'flight', 'aircraft', 'pharmacy', 'weather', 'camera'];

const modeSchema = v.picklist(['normal', 'fail', 'stall', 'empty']);

/** Makes any feed fail, stall or return an empty list. It precedes the feeds' own routers. */
export function createFeedModeRouter(): Router {
  const modes = new Map<string, v.InferOutput<typeof modeSchema>>(
    FEED_NAMES.map((name) => [name, 'normal']),
  );
  const router = Router();

  router.get('/controls/feeds', (_request, response) => {
    response.json(Object.fromEntries(modes));
  });

  router.put('/controls/feeds/:name', (request, response) => {
    const name = v.parse(v.picklist(FEED_NAMES), request.params.name);
    modes.set(name, v.parse(v.object({ mode: modeSchema }), request.body).mode);
    response.sendStatus(204);
  });

  router.get('/feeds/:name', (request, response, next) => {
    const mode = modes.get(request.params.name);
    if (mode === 'fail') response.sendStatus(500);
    else if (mode === 'empty') response.json([]);
    else if (mode !== 'stall') next();
  });

  return router;
}
