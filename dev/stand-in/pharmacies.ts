import { lightFormat } from 'date-fns/lightFormat';
import { Router } from 'express';
import * as v from 'valibot';

import { DAY_MS, HOUR_MS, toLocalDate } from '@/lib/time';

import pharmacies from './pharmacies-data.json';

const DUTY_DAY_START_MS = 8 * HOUR_MS;

const controlSchema = v.object({
  /** 1 serves the previous duty day's list, as the chamber's page does until about 09:20. */
  delayDays: v.picklist([0, 1, 2]),
});

/** Serves the pharmacies of `pharmacies-data.json`, all invented, as the current duty day's list. */
export function createPharmacyRouter(): Router {
  let delayDays = 0;
  const router = Router();

  router.get('/controls/pharmacies', (_request, response) => {
    response.json({ delayDays });
  });

  router.put('/controls/pharmacies', (request, response) => {
    delayDays = v.parse(controlSchema, request.body).delayDays;
    response.sendStatus(204);
  });

  router.get('/feeds/pharmacy', (_request, response) => {
    const dutyDay = toLocalDate(Date.now() - DUTY_DAY_START_MS - delayDays * DAY_MS);
    const dutyDate = lightFormat(dutyDay, 'yyyy-MM-dd');
    response.json(
      pharmacies.map(({ earlyEndTime, ...pharmacy }) => ({
        ...pharmacy,
        dutyDate,
        dutyEndsAt: earlyEndTime && `${dutyDate}T${earlyEndTime}+03:00`,
      })),
    );
  });

  return router;
}
