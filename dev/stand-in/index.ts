import path from 'node:path';

import cors from 'cors';
import express, { type ErrorRequestHandler } from 'express';
import * as v from 'valibot';

import { createAircraftRouter } from './aircraft';
import { createBillingRouter } from './billing';
import { createCameraRouter } from './cameras';
import { createFeedModeRouter } from './feed-modes';
import { createFlightRouter } from './flights';
import { createIncidentRouter } from './incidents';
import { createLocationRouter } from './location';
import { createPharmacyRouter } from './pharmacies';
import { createPushGatewayRouter } from './push-gateway';
import { createTrafficRouter } from './traffic';
import { createWeatherRouter } from './weather';
import { type HttpServer, startHttpServer } from '../../scripts/http-server';

const handleValidationError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!v.isValiError(error)) return next(error);
  response.status(400).type('text').send(v.summarize(error.issues));
};

/** Serves every feed under `/feeds`, their controls under `/controls`, and the control page. */
export function startStandIn(host: string, port: number): Promise<HttpServer> {
  const app = express();
  app.use(
    cors(),
    express.json({ limit: '8mb' }),
    express.static(path.join(__dirname, 'control-page')),
  );
  app.use(
    createFeedModeRouter(),
    createLocationRouter(),
    createTrafficRouter(),
    createIncidentRouter(),
    createCameraRouter(),
    createBillingRouter(),
    createPharmacyRouter(),
    createFlightRouter(),
    createAircraftRouter(),
    createWeatherRouter(),
    createPushGatewayRouter(),
  );
  app.use(handleValidationError);
  return startHttpServer(app, host, port);
}
