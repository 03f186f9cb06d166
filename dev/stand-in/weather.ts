import { Router } from 'express';
import * as v from 'valibot';

import { buildWeatherItem, WINTER_DAY } from './weather-scenario';

const controlSchema = v.object({
  tempC: v.optional(v.pipe(v.number(), v.minValue(-40), v.maxValue(45))),
  condition: v.optional(
    v.picklist(['clear', 'partly_cloudy', 'cloudy', 'fog', 'rain', 'snow', 'thunderstorm']),
  ),
});

export function createWeatherRouter(): Router {
  const locations = structuredClone(WINTER_DAY);
  const router = Router();

  router.get(['/feeds/weather', '/controls/weather'], (_request, response) => {
    const now = Date.now();
    response.json(locations.map((location) => buildWeatherItem(location, now)));
  });

  router.put('/controls/weather/:id', (request, response, next) => {
    const location = locations.find(({ id }) => id === request.params.id);
    if (!location) return next();
    const { tempC, condition } = v.parse(controlSchema, request.body);
    // A range of one value keeps the temperature constant through the day.
    if (tempC !== undefined) location.rangeC = [tempC, tempC];
    if (condition !== undefined) location.condition = condition;
    response.sendStatus(204);
  });

  return router;
}
