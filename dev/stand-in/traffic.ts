import { Router } from 'express';
import * as v from 'valibot';

import { getMillisecondsSinceMidnight, MINUTE_MS, SECOND_MS } from '@/lib/time';

import { computePastRatio, EVENING_RUSH, type RouteScenario } from './traffic-scenario';

const MEASUREMENT_INTERVAL_MS = 30 * SECOND_MS;
const BACKFILL_STEP_MS = 5 * MINUTE_MS;

const controlSchema = v.object({ ratio: v.pipe(v.number(), v.minValue(0.5), v.maxValue(10)) });

function buildItem({ id, normalMin, ratio, segments }: RouteScenario, time: number) {
  return { id, currentMin: normalMin * ratio, updatedAt: new Date(time), segments };
}

/** Readings from local midnight to `now`. The server keeps those that are newer than its latest. */
function buildBackfill(route: RouteScenario, now: number) {
  const items = [];
  for (let time = now - getMillisecondsSinceMidnight(now); time < now; time += BACKFILL_STEP_MS) {
    items.push(
      buildItem({ ...route, ratio: computePastRatio(route, time, now), segments: undefined }, time),
    );
  }
  return items;
}

export function createTrafficRouter(): Router {
  const routes = structuredClone(EVENING_RUSH);
  let measuredAt = 0;
  let isBackfillSent = false;
  const router = Router();

  router.get('/feeds/traffic', (request, response) => {
    if (Date.now() - measuredAt >= MEASUREMENT_INTERVAL_MS) measuredAt = Date.now();
    const items = routes.map((route) => buildItem(route, measuredAt));
    // A request from a browser must not consume the backfill.
    if (!isBackfillSent && request.get('user-agent')?.startsWith('Yoroz')) {
      items.push(...routes.flatMap((route) => buildBackfill(route, measuredAt)));
      isBackfillSent = true;
    }
    response.json(items);
  });

  router.get('/controls/routes', (_request, response) => {
    response.json(Object.fromEntries(routes.map(({ id, ratio }) => [id, ratio])));
  });

  router.put('/controls/routes/:id', (request, response, next) => {
    const route = routes.find(({ id }) => id === request.params.id);
    if (!route) return next();
    route.ratio = v.parse(controlSchema, request.body).ratio;
    // Without segments the server colours the whole route by its level.
    route.segments = undefined;
    measuredAt = Date.now();
    response.sendStatus(204);
  });

  return router;
}
