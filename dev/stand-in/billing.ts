import { Router } from 'express';
import * as v from 'valibot';

import {
  createFakeBilling,
  PURCHASE_OUTCOMES,
  STORE_MODES,
  SUBSCRIPTION_STATES,
} from '../../test/fakes/billing';

const controlSchema = v.partial(
  v.object({
    storeMode: v.picklist(STORE_MODES),
    subscription: v.picklist(SUBSCRIPTION_STATES),
    purchaseOutcome: v.picklist(PURCHASE_OUTCOMES),
  }),
);

/** Holds the state of the dev entry's billing, so that a purchase survives a reload of the app. */
export function createBillingRouter(): Router {
  const { state } = createFakeBilling();
  const router = Router();

  router
    .route('/controls/billing')
    .get((_request, response) => {
      response.json(state);
    })
    .put((request, response) => {
      Object.assign(state, v.parse(controlSchema, request.body));
      response.sendStatus(204);
    });

  return router;
}
